import fc from 'fast-check';
import { z } from 'zod';

/** Values that a JSON Schema describes. `known` has the ids and times of what the server holds. */
function valuesOf(schema, known) {
  const { anyOf = schema.oneOf, enum: choices = 'const' in schema && [schema.const] } = schema;
  if (anyOf) return fc.oneof(...anyOf.map((option) => valuesOf(option, known)));
  if (choices) return fc.constantFrom(...choices);
  switch (schema.type) {
    case 'object':
      return fc.record(propertyValues(schema, known));
    case 'array': {
      const minLength = schema.minItems ?? 0;
      return fc.array(valuesOf(schema.items, known), { minLength, maxLength: minLength + 3 });
    }
    case 'integer':
    case 'number': {
      const ends = [schema.minimum ?? 0, schema.maximum ?? 1];
      return fc.constantFrom(...ends, ...[1, 2].filter((small) => small > ends[0]));
    }
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      if (schema.format === 'uuid') return known.anyId;
      if (schema.format === 'date-time') return known.anyTime;
      if (schema.format === 'email') return fc.constant('someone@example.com');
      return fc.oneof(fc.constant('Some plain words'), fc.string({ unit: 'binary' }));
  }
}

function propertyValues({ properties = {}, required = [] }, known) {
  const entries = Object.entries(properties).map(([name, property]) => {
    if (name in known.byName && !property.enum) return [name, known.byName[name]];
    const values = valuesOf(property, known);
    return [name, required.includes(name) ? values : fc.oneof(values, fc.constant(undefined))];
  });
  return Object.fromEntries(entries);
}

/** Mostly valid values for each field of a route's input, so that a new route needs none written. */
export function fieldValues(input, known) {
  return propertyValues(z.toJSONSchema(input, { io: 'input', unrepresentable: 'any' }), known);
}

import { expect, test } from 'vitest';
import { z } from 'zod';
import { boundedArray, boundedString, routes } from '../src';

const fixedSize = ['number', 'boolean', 'enum', 'literal', 'null', 'never'];
/** Each is one anchored pattern, read once from left to right. */
const fixedFormats = ['guid', 'datetime'];

const defOf = (schema) => schema._zod.def;

function stopsAtItsLimit({ checks = [] }) {
  const first = checks[0] && defOf(checks[0]);
  return first?.check === 'max_length' && first.abort === true;
}

/** Whether too long a list is refused before the schema after the pipe sees it. */
function countsFirst(pipe) {
  const longest = pipe.out._zod.bag.maximum;
  return longest !== undefined && !pipe.in.safeParse(Array(longest + 1)).success;
}

/** The places in a schema that would work on input of any size. */
function unbounded(schema, path = 'input'): string[] {
  const def = defOf(schema);
  if (fixedSize.includes(def.type)) return [];
  if (def.innerType) return unbounded(def.innerType, path);
  switch (def.type) {
    case 'string':
      return fixedFormats.includes(def.format) || stopsAtItsLimit(def) ? [] : [path];
    case 'union':
      return def.options.flatMap((option) => unbounded(option, path));
    case 'object':
      return Object.entries({ ...def.shape, '*': def.catchall ?? z.never() }).flatMap(
        ([name, field]) => unbounded(field, `${path}.${name}`),
      );
    case 'pipe':
      return defOf(def.out).type === 'array' &&
        defOf(def.in).type === 'transform' &&
        countsFirst(def)
        ? unbounded(def.out.element, `${path}[]`)
        : unbounded(def.in, path);
    default:
      return [path];
  }
}

test('every string and array of every route starts from boundedString or boundedArray', () => {
  expect(Object.entries(routes).flatMap(([name, { input }]) => unbounded(input, name))).toEqual([]);
});

test('the walk finds what is bounded too late or not at all', () => {
  const loose = {
    bare: z.string(),
    goesOn: z.string().max(9).normalize(),
    list: z.array(z.boolean()).max(9),
    item: boundedArray(z.array(z.string()), 9).optional(),
    open: z.looseObject({}),
    record: z.record(boundedString(9), z.boolean()),
  };
  const paths = unbounded(z.object({ ...loose, fine: boundedString(9).normalize().nullish() }));
  expect(paths.map((path) => /\.(\w+)/.exec(path)[1])).toEqual(Object.keys(loose));
});

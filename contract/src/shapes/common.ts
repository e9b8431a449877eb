import { z } from 'zod';
import { fieldMessages } from '../field-messages';
import { limits } from '../limits';
import { hasStackedMarks } from '../rules/characters';
import { cleanLine, cleanText, textLength, visibleLength } from '../rules/text';

/** Every string in a request starts from this. Whatever is chained to it never sees a longer one. */
export function boundedString(maxLength: number, message?: string): z.ZodString {
  return (
    z
      .string(message)
      .max(maxLength, { error: message, abort: true })
      // PostgreSQL stores neither NUL nor half of a surrogate pair.
      .refine((text) => !/[\0\p{Cs}]/u.test(text), {
        error: fieldMessages.unstorableText,
        abort: true,
      })
  );
}

/** Every array in a request starts from this. Zod's own `max` checks each item before it counts them. */
export function boundedArray<Item extends z.ZodType>(
  list: z.ZodArray<Item>,
  maxItems: number,
  message?: string,
): z.ZodPipe<z.ZodTransform<unknown, z.input<Item>[]>, z.ZodArray<Item>> {
  return z.preprocess((input: z.input<Item>[], context): unknown => {
    if (Array.isArray(input) && input.length > maxItems)
      context.addIssue({ code: 'too_big', origin: 'array', maximum: maxItems, message });
    return input;
  }, list.max(maxItems));
}

export const idSchema = z.guid().toLowerCase();
export const timeSchema = z.iso.datetime();
export const countSchema = z.int().nonnegative();
export const cursorSchema = boundedString(512).optional();
/** A yes or no in a query. */
export const flagSchema = z.enum(['true', 'false']).transform((flag) => flag === 'true');
export const emptySchema = z.object({});
export const byIdSchema = z.object({ id: idSchema });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

interface LengthRange {
  min: number;
  max: number;
}

const fewMarks = z.refine<string>((text) => !hasStackedMarks(text), {
  error: fieldMessages.stackedMarks,
  abort: true,
});

function boundedText(
  clean: (text: string) => string,
  { min, max }: LengthRange,
  message: string,
): z.ZodString {
  const maxBytes = max * limits.bytesPerGrapheme;
  const fits = (text: string): boolean =>
    new TextEncoder().encode(text).length <= maxBytes &&
    textLength(text) <= max &&
    visibleLength(text) >= min;
  // Marks are counted twice because normalising splits a few of them in two.
  return boundedString(maxBytes, message)
    .check(fewMarks)
    .overwrite(clean)
    .check(fewMarks)
    .refine(fits, message);
}

/** One line of a member's text, cleaned and then measured. */
export function lineSchema(range: LengthRange, message: string): z.ZodString {
  return boundedText(cleanLine, range, message);
}

/** A member's text that may run over several lines. */
export function paragraphSchema(range: LengthRange, message: string): z.ZodString {
  return boundedText(cleanText, range, message);
}

/** The `q` of Home and of the archive. */
export const searchSchema = lineSchema(limits.search, fieldMessages.search).optional();

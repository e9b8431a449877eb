import { z } from 'zod';
import { fieldMessages } from '../field-messages';
import { limits } from '../limits';
import { cleanLine, cleanText, textLength } from '../rules/text';

export const idSchema = z.guid().toLowerCase();
export const timeSchema = z.iso.datetime();
export const countSchema = z.int().nonnegative();
export const cursorSchema = z.string().max(512).optional();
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

/** PostgreSQL stores neither NUL nor half of a surrogate pair. */
export const storableString = z
  .string()
  .refine((text) => !/[\0\p{Cs}]/u.test(text), fieldMessages.unstorableText);

function boundedText(
  clean: (text: string) => string,
  { min, max }: LengthRange,
  message: string,
): z.ZodString {
  return storableString
    .overwrite(clean)
    .refine((text) => {
      const length = textLength(text);
      return length >= min && length <= max;
    }, message)
    .refine(
      (text) => new TextEncoder().encode(text).length <= max * limits.bytesPerGrapheme,
      fieldMessages.stackedMarks,
    );
}

/** One line of a member's text, cleaned and then measured. */
export function lineSchema(range: LengthRange, message: string): z.ZodString {
  return boundedText(cleanLine, range, message);
}

/** A member's text that may run over several lines. */
export function paragraphSchema(range: LengthRange, message: string): z.ZodString {
  return boundedText(cleanText, range, message);
}

import {
  foldOption,
  limits,
  newTopicSchema,
  sheetMessages,
  usualCategory,
  type Category,
  type NewTopic,
} from '@live-topic-voting/contract';
import { categoryTranslations } from '../vocabulary';
import type { SheetRow } from './columns';
import { nameKey } from './names';
import type { Cell } from './tables';
import { plainText } from './times';

const usualHours = 24;

/** Finds a category's id by its name in any of the app's languages, or by the id itself. */
export function categoryFinder(categories: Category[]): (cell: Cell) => string | undefined {
  const idByName = new Map(
    [
      ...categories.flatMap(({ id, name }) =>
        [id, ...Object.values(categoryTranslations[name] ?? {})].map((alias) => ({
          id,
          name: alias,
        })),
      ),
      // Last, so that a category's own name wins over another's id or translation.
      ...categories,
    ].map(({ id, name }) => [nameKey(name), id]),
  );
  // Tried first, since only punctuation tells "C++" from "C#".
  const idByExactName = new Map(categories.map(({ id, name }) => [foldOption(name), id]));
  return ({ text }) =>
    text
      ? (idByExactName.get(foldOption(text.slice(0, limits.title.max))) ??
        idByName.get(nameKey(text)))
      : usualCategory(categories)?.id;
}

/** NaN unless it is a number, which may have a decimal comma. */
function numberIn(text: string, ifEmpty: number): number {
  return text ? Number(text.replace(/,(?=\d\d?$)/, '.')) : ifEmpty;
}

const hoursUnit = /(?<=\d) ?(h|hrs?|hours?|horas?|時間)$/;
const spreadsheetError =
  /^#(N\/[AD]|[¡¿]?(REF|VALUE|VALOR|NAME|NOMBRE|DIV\/0|NUM|NULL|ERROR)[!?])$/;

/** Where the form's own words would not say which column is wrong. */
const messageByField: Record<PropertyKey, string | undefined> = {
  categoryId: sheetMessages.category,
  maxChoices: sheetMessages.maxChoices,
  durationMinutes: sheetMessages.hoursOpen,
};

/** A row as the composer's form would send it, or what is wrong with it. */
export function readQuestion(
  row: SheetRow,
  categoryId: string | undefined,
): { draft?: NewTopic; problems: string[] } {
  if (row.hasExtraCells) return { problems: [sheetMessages.extraCells] };
  if ([row.question, ...row.options].some(({ text }) => spreadsheetError.test(text)))
    return { problems: [sheetMessages.errorCell] };

  const maxChoices = numberIn(plainText(row.maxChoices), 1);
  const hours = numberIn(plainText(row.hoursOpen).replace(hoursUnit, ''), usualHours);
  const { data, error } = newTopicSchema.safeParse({
    title: row.question.text,
    options: row.options.map(({ text }) => text),
    categoryId,
    type: maxChoices === 1 ? 'single' : 'multi',
    maxChoices,
    durationMinutes: Math.round(hours * 60),
  });
  const problems = error?.issues.map(
    ({ path, message }) => messageByField[path[0] ?? ''] ?? message,
  );
  return { draft: data, problems: problems ?? [] };
}

import { expect, test } from 'vitest';
import { fieldErrors, fieldMessages, newTopicSchema } from '../src';

const draft = {
  title: 'Tea or coffee?',
  categoryId: 'food',
  type: 'single',
  options: ['Tea', 'Coffee', 'Juice'],
  durationMinutes: 60,
};

function errorsWith(changes) {
  const { error } = newTopicSchema.safeParse({ ...draft, ...changes });
  return error ? fieldErrors(error) : {};
}

test.each([
  ['a title of 140 emoji', { title: '👨‍👩‍👧‍👦'.repeat(140) }],
  ['eight options', { options: [...'abcdefgh'] }],
  ['30 days', { durationMinutes: 43_200 }],
  ['as many choices as options', { type: 'multi', maxChoices: 3 }],
  ['a Battle of two', { format: 'battle', options: ['Tea', 'x'.repeat(80)] }],
  ['options that differ by an accent', { options: ['si', 'sí'] }],
])('a topic may have %s', (_, changes) => {
  expect(errorsWith(changes)).toEqual({});
});

test.each([
  ['a title that is short once trimmed', { title: '  Tea, yes?  ' }, 'title', 'title'],
  ['a long title', { title: 'x'.repeat(141) }, 'title', 'title'],
  ['a NUL', { title: 'Tea or\0 coffee?' }, 'title', 'unstorableText'],
  ['a long description', { description: 'x'.repeat(1001) }, 'description', 'description'],
  ['a category’s name for its id', { categoryId: 'Food & drink' }, 'categoryId', 'category'],
  ['one option', { options: ['Tea'] }, 'options', 'tooFewOptions'],
  ['nine options', { options: [...'abcdefghi'] }, 'options', 'tooManyOptions'],
  ['a blank option', { options: ['Tea', ' '] }, 'options.1', 'optionLabel'],
  ['a long option', { options: ['Tea', 'x'.repeat(81)] }, 'options.1', 'optionLabel'],
  ['options alike but for case', { options: ['Maße', 'MASSE'] }, 'options.1', 'repeatedOption'],
  ['a Battle of three', { format: 'battle' }, 'options', 'battleOptions'],
  ['a multi Battle', { format: 'battle', type: 'multi', options: [...'ab'] }, 'type', 'battleType'],
  ['two choices when single', { maxChoices: 2 }, 'maxChoices', 'singleMaxChoices'],
  ['one choice when multi', { type: 'multi', maxChoices: 1 }, 'maxChoices', 'multiMaxChoices'],
  ['more choices than options', { type: 'multi', maxChoices: 4 }, 'maxChoices', 'multiMaxChoices'],
  ['under an hour', { durationMinutes: 59 }, 'durationMinutes', 'duration'],
  ['over 30 days', { durationMinutes: 43_201 }, 'durationMinutes', 'duration'],
])('a topic may not have %s', (_, changes, field, message) => {
  expect(errorsWith(changes)).toEqual({ [field]: fieldMessages[message] });
});

import { limits } from './limits';

const { title, description, optionLabel, options, comment, reportNote, keyword, handle, search } =
  limits;

/** What a field's error says. Each sentence is also the app's translation key. */
export const fieldMessages = {
  title: `Write a question of ${title.min} to ${title.max} characters`,
  description: `Keep the description to ${description.max} characters`,
  optionLabel: `Write an option of ${optionLabel.min} to ${optionLabel.max} characters`,
  comment: `Write a comment of ${comment.min} to ${comment.max} characters`,
  reportNote: `Keep the note to ${reportNote.max} characters`,
  keyword: `Write a keyword of ${keyword.min} to ${keyword.max} characters`,
  heldWords: `Hold at most ${limits.heldWords} words`,
  decisionReason: `Keep the reason to ${limits.decisionReason.max} characters`,
  search: `Keep the search to ${search.max} characters`,
  unstorableText: 'Remove the control or broken characters from this text',
  stackedMarks: 'This text has too many stacked marks',
  category: 'Choose a category',
  categoryName: `Write a name of ${limits.categoryName.min} to ${limits.categoryName.max} characters`,
  communityName: `Keep the name to ${limits.communityName.max} characters`,
  communityAbout: `Keep this line to ${limits.communityAbout.max} characters`,
  communityRules: `Keep the rules to ${limits.communityRules.max} characters`,
  emailDomain: 'Enter a domain, such as school.example',
  emailDomains: `Allow at most ${limits.emailDomains} domains`,
  unknownHandle: 'No member has this handle',
  tooFewOptions: `Add at least ${options.min} options`,
  tooManyOptions: `Use at most ${options.max} options`,
  repeatedOption: 'This option is already in the list',
  battleOptions: 'A Battle has exactly 2 options',
  battleType: 'A Battle is single-choice',
  singleMaxChoices: 'A single-choice topic allows 1 choice',
  multiMaxChoices: 'Allow from 2 choices up to the number of options',
  duration: 'Choose a close time from 1 hour to 30 days away',
  pulseAt: 'Choose a time within the next year',
  email: 'Enter a valid email address',
  code: 'Enter the 6 digits from the email',
  handle: `Use ${handle.min} to ${handle.max} letters, digits, dots, dashes or underscores`,
  birthYear: 'Enter the year you were born, such as 2004',
  hadBirthday: 'Say whether you have had your birthday this year',
} as const;

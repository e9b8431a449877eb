/** Shown with every result. Also the app's translation key. */
export const resultsNotice =
  'Results and comments reflect participating users only. They are not representative of the whole population and are not fact-checks. For news, health, legal or financial decisions, consult reliable professional sources.';

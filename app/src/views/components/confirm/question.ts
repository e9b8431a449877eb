/** All already translated. */
export interface Question {
  title: string;
  message: string;
  /** The verbs on the buttons that go ahead. Android's alert has room for two. */
  actions: [string] | [string, string];
}

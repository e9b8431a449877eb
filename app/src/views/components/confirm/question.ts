/** All already translated. */
export interface Question {
  title: string;
  message: string;
  /** The verb on the button that goes ahead. */
  action: string;
}

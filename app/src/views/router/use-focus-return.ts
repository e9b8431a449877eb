/** A phone's own navigator looks after focus. See the web twin. */
export const useFocusReturn: () => void = () => undefined;

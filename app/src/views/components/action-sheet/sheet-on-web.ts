/** A phone's action sheet needs no help. See the web twin. */
export const nameNextSheet: (name: string) => void = () => undefined;

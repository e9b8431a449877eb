/** Hears how far a step of a long job has come. */
export type Progress = (step: string, done: number, total: number) => void;

export const noProgress: Progress = () => undefined;

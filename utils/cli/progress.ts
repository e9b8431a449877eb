import type { Progress } from '~/lib/progress';

/** On standard error: one line that is redrawn in a terminal, and a line for each tenth in a log. */
export function printProgress(): { progress: Progress; clear: () => void } {
  const { stderr } = process;
  const grain = stderr.isTTY ? 1 : 10;
  let shown = '';
  const clear = (): void => {
    if (stderr.isTTY) stderr.write('\r\x1b[K');
  };
  const progress: Progress = (step, done, total) => {
    const percent = Math.floor((Math.min(done / total, 1) * 100) / grain) * grain;
    const line = `${step}: ${percent}%`;
    if (line === shown) return;
    shown = line;
    clear();
    stderr.write(stderr.isTTY ? line : `${line}\n`);
  };
  return { progress, clear };
}

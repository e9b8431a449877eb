const realSetTimeout = setTimeout;
afterEach(() => void (globalThis.setTimeout = realSetTimeout));

/** Returns the call that ends the 15 s of every request made from now on. */
export function watchTimeLimits(): () => void {
  const limits = [];
  // Not a spy, which Testing Library would take for a fake timer.
  globalThis.setTimeout = (run, ms, ...rest) => {
    if (ms === 15_000) limits.push(run);
    return realSetTimeout(run, ms, ...rest);
  };
  return () => limits.forEach((runOut) => runOut());
}

/** Maps `items` in order, with at most `width` tasks under way, and starts none after a failure. */
export async function concurrently<Item, Result>(
  items: readonly Item[],
  width: number,
  task: (item: Item, index: number) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  // A generator, because leaving one lane's loop closes it for all of them.
  const queue = (function* () {
    yield* items.entries();
  })();
  const lane = async (): Promise<void> => {
    for (const [index, item] of queue) results[index] = await task(item, index);
  };
  await Promise.all(Array.from({ length: width }, lane));
  return results;
}

import type { Page } from '@playwright/test';

/** Something for a route to wait at until the test lets it on. */
export function gate() {
  let open = () => {};
  const opened = new Promise<void>((resolve) => (open = resolve));
  return { open, opened };
}

/** Holds the requests that match until the returned call. */
export async function hold(page: Page, url: RegExp): Promise<() => void> {
  const { open, opened } = gate();
  await page.route(url, (route) => opened.then(() => route.fallback()));
  return open;
}

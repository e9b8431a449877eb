import { i18n } from '~/lib/i18n';
import { showToast } from '~/lib/toast';

/** Opens the browser's share sheet, or copies the title and link where it has none. */
export async function shareLink(title: string, url: string): Promise<void> {
  if (typeof navigator.share !== 'function') {
    await navigator.clipboard.writeText(`${title}\n${url}`);
    return showToast(i18n.t('Link copied'));
  }
  await navigator.share({ title, text: title, url }).catch((error: unknown) => {
    const dismissed = error instanceof DOMException && error.name === 'AbortError';
    if (!dismissed) throw error;
  });
}

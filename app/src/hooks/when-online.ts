import { useTranslation } from 'react-i18next';
import { useOnline } from '~/lib/connectivity';
import { showToast } from '~/lib/toast';

/** For a control that writes and is not a Button. Offline, a tap only says "Connect to vote". */
export function useWhenOnline(): (write: () => void) => void {
  const { t } = useTranslation();
  const online = useOnline();
  return (write) => (online ? write() : showToast(t('Connect to vote')));
}

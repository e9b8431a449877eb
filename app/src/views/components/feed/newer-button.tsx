import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { errorMessage } from '~/lib/http/api-error';
import { showToast } from '~/lib/toast';
import { FloatingPill } from '../floating-pill';

export function NewerButton({ onPress }: { onPress: () => Promise<void> }): ReactNode {
  const { t } = useTranslation();
  const [busy, setBusy] = useState(false);
  const press = (): void => {
    setBusy(true);
    onPress()
      .catch((error: unknown) => showToast(errorMessage(error)))
      .finally(() => setBusy(false));
  };
  return <FloatingPill label={t('New topics')} busy={busy} onPress={press} />;
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../button';
import { EmptyState } from '../empty-state';

export function TopicUnavailable({ action }: { action?: ButtonProps }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="eye-off-outline"
      title={t('Topic unavailable')}
      hint={t('It was hidden or deleted, or the link is wrong.')}
      action={action}
    />
  );
}

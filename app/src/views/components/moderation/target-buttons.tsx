import type { Target } from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDecide } from '~/hooks/moderation/decide';
import { Button } from '../button';
import { InlineMessage } from '../inline-message';
import { useHideWithReason } from './use-moderator-actions';
import { WrappingRow } from './wrapping-row';

interface Props {
  target: Target;
  /** In the queue, where its reports or held words are the reason for hiding it. */
  queued?: boolean;
  /** More buttons. */
  children?: ReactNode;
}

export function TargetButtons({ target, queued, children }: Props): ReactNode {
  const { t } = useTranslation();
  const ref = { targetType: target.targetType, targetId: target.targetId };
  const { run, busy, sending, problem } = useDecide({ about: target.id });
  const hideWithReason = useHideWithReason(ref);

  const button = (action: 'hide' | 'unhide' | 'dismiss', label: string): ReactNode => (
    <Button
      writes
      small
      kind={action === 'hide' && queued ? 'primary' : 'secondary'}
      label={label}
      busy={sending?.[0]?.action === action}
      disabled={busy && sending?.[0]?.action !== action}
      onPress={action === 'hide' && !queued ? hideWithReason : () => run([{ ...ref, action }])}
    />
  );
  return (
    <>
      <WrappingRow>
        {target.hiddenBy && !queued ? button('unhide', t('Unhide')) : button('hide', t('Hide'))}
        {queued && button('dismiss', t('Dismiss'))}
        {children}
      </WrappingRow>
      <InlineMessage message={problem} />
    </>
  );
}

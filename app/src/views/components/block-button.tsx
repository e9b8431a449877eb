import type { Block } from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsBlocked, useSetBlocked } from '~/hooks/blocks';
import { Button } from './button';

/** Blocks or unblocks at a tap, for a screen that says what a block does. */
export function BlockButton({ member, small }: { member: Block; small?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { handle } = member;
  const blocked = useIsBlocked(member);
  const { run, busy } = useSetBlocked(member.userId);
  return (
    <Button
      writes
      small={small}
      kind={blocked ? 'secondary' : 'destructive'}
      label={blocked ? t('Unblock') : t('Block')}
      aria-label={blocked ? t('Unblock {{handle}}', { handle }) : t('Block {{handle}}', { handle })}
      busy={busy}
      onPress={() => run({ member, blocked: !blocked })}
    />
  );
}

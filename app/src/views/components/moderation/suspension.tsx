import type { Suspension } from '@live-topic-voting/contract';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDecide } from '~/hooks/moderation/decide';
import { dayAndTimeLabel } from '~/lib/calendar';
import { useClock } from '~/lib/clock';
import { useActionSheet } from '../action-sheet';
import { Button } from '../button';
import { InlineMessage } from '../inline-message';
import { Text } from '../text';

export function lengthLabel(t: TFunction, hours: number | null): string {
  if (hours === null) return t('Until lifted');
  if (hours === 24) return t('A day');
  return hours === 7 * 24 ? t('A week') : t('For {{count, number}} hours', { count: hours });
}

export function SuspensionTerms({ suspension }: { suspension: Suspension }): ReactNode {
  const { t } = useTranslation();
  const { reason, endsAt } = suspension;
  const end = useClock((now) => endsAt && dayAndTimeLabel(t, endsAt, now));
  return (
    <>
      {!!reason && <Text size="secondary">{t('Reason: {{reason}}', { reason })}</Text>}
      <Text size="secondary" color="textMuted">
        {end ? t('Ends: {{time}}', { time: end }) : t('Until lifted')}
      </Text>
    </>
  );
}

interface LiftProps {
  userId: string;
  /** False once it has ended, when only the posts are left to restore. */
  inForce: boolean;
  restorableCount: number;
}

export function LiftButton({ userId, inForce, restorableCount: count }: LiftProps): ReactNode {
  const { t } = useTranslation();
  const showSheet = useActionSheet();
  const { run, busy, problem } = useDecide({ about: userId });
  const lift = (restoreContent: boolean): void =>
    run([{ action: 'unsuspend', userId, restoreContent }]);
  const ask = (): void =>
    showSheet(t('Lift suspension'), [
      {
        label: t('Lift and restore {{count, number}} posts', { count }),
        onPress: () => lift(true),
      },
      { label: t('Lift and keep the posts hidden'), onPress: () => lift(false) },
    ]);
  return (
    <>
      <Button
        writes
        small
        kind="secondary"
        label={inForce ? t('Lift suspension') : t('Restore {{count, number}} posts', { count })}
        busy={busy}
        onPress={inForce && count > 0 ? ask : () => lift(!inForce)}
      />
      <InlineMessage message={problem} />
    </>
  );
}

import type { MemberRecord } from '@live-topic-voting/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '~/views/components/button';
import { FullRow } from '~/views/components/full-row';
import { MemberSummary } from '~/views/components/moderation/member-summary';
import { LiftButton, SuspensionTerms } from '~/views/components/moderation/suspension';
import { WrappingRow } from '~/views/components/moderation/wrapping-row';

export function Standing({ record }: { record: MemberRecord }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member, suspension, restorableCount } = record;
  return (
    <FullRow>
      <MemberSummary record={record} />
      {suspension && <SuspensionTerms suspension={suspension} />}
      <WrappingRow>
        {member.role === 'member' && (
          <Button
            small
            kind="destructive"
            label={suspension ? t('Change suspension') : t('Suspend user')}
            onPress={() => navigation.navigate('Suspend', { userIds: member.id })}
          />
        )}
        {(suspension || restorableCount > 0) && (
          <LiftButton userId={member.id} inForce={!!suspension} restorableCount={restorableCount} />
        )}
      </WrappingRow>
    </FullRow>
  );
}

import type { Topic } from '@live-topic-voting/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { asMember } from '~/lib/nav/sign-in-gate';
import { ActionButton } from './action-button';

export function ReportButton({ topic }: { topic: Pick<Topic, 'id' | 'authorId'> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const report = (): void =>
    navigation.navigate('Report', { targetType: 'topic', targetId: topic.id });
  return <ActionButton icon="flag-outline" label={t('Report')} onPress={() => asMember(report)} />;
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TopicOutline } from '~/hooks/topic';
import { Card } from '~/views/components/card';
import { ActionButton } from '~/views/components/topic/action-button';
import { ReportButton } from '~/views/components/topic/report-button';
import { SaveButton } from '~/views/components/topic/save-button';
import { ShareButton } from '~/views/components/topic/share-button';

export function Actions({ topic }: { topic: TopicOutline }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = topic.commentCount;
  return (
    <Card flush style={{ flexDirection: 'row', flexWrap: 'wrap' }}>
      <SaveButton topic={topic} />
      <ShareButton topic={topic} />
      <ReportButton topic={topic} />
      <ActionButton
        icon="chatbubbles-outline"
        label={count > 0 ? t('Comments ({{total, number}})', { total: count }) : t('Comments')}
        onPress={() => navigation.navigate('Comments', { topicId: topic.id })}
      />
    </Card>
  );
}

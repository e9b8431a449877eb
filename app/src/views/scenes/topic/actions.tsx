import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TopicOutline } from '~/hooks/topics';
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
    // In pairs, so that a row too long for the screen wraps as two and two.
    <Card flush style={styles.row}>
      <View style={styles.pair}>
        <SaveButton topic={topic} />
        <ShareButton topic={topic} />
      </View>
      <View style={styles.pair}>
        <ReportButton topic={topic} />
        <ActionButton
          icon="chatbubbles-outline"
          label={count > 0 ? t('Comments ({{total, number}})', { total: count }) : t('Comments')}
          onPress={() => navigation.navigate('Comments', { topicId: topic.id })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  pair: { flexDirection: 'row', flexWrap: 'wrap', flexGrow: 1, maxWidth: '100%' },
});

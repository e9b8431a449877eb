import type { MemberRecord } from '@live-topic-voting/contract';
import moment from 'moment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '~/lib/theme';
import { Avatar } from '../avatar';
import { Byline } from '../byline';
import { Text } from '../text';
import { useCramped } from '../use-cramped';
import { StatusBadge } from './member-link';

export function MemberSummary({ record }: { record: MemberRecord }): ReactNode {
  const { t } = useTranslation();
  const cramped = useCramped();
  const { member, topicCount, commentCount, joinedAt } = record;
  const counts = [
    t('{{count, number}} topics', { count: topicCount }),
    t('{{count, number}} comments', { count: commentCount }),
  ];
  return (
    <View style={styles.row}>
      {!cramped && <Avatar handle={member.handle} size={40} />}
      <View style={styles.text}>
        <Byline bare handle={member.handle} isModerator={member.role === 'moderator'}>
          <StatusBadge status={member.status} />
        </Byline>
        <Text size="secondary" color="textMuted">
          {counts.join(' · ')}
        </Text>
        <Text size="secondary" color="textMuted">
          {t('Joined {{date}}', { date: moment(joinedAt).format('ll') })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1 },
});

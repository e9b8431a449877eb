import type { ImportedQuestion } from '@live-topic-voting/contract';
import moment from 'moment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RowProblems } from '~/hooks/pulse-import';
import { space } from '~/lib/theme';
import { Badge } from '~/views/components/badge';
import { Card } from '~/views/components/card';
import { PreviewBallot } from '~/views/components/pulse/preview';
import { Text } from '~/views/components/text';
import { CloseTime } from '~/views/components/topic/time-left';

export function QuestionCard({ question }: { question: ImportedQuestion }): ReactNode {
  const { t } = useTranslation();
  const { row, title, opensAt, options, alreadyScheduled } = question;
  return (
    <Card role="group" aria-label={title}>
      <View style={styles.top}>
        <Text bold color="primaryText">
          {moment(opensAt).format('llll')}
        </Text>
        <Badge
          tone={alreadyScheduled ? 'info' : 'neutral'}
          label={alreadyScheduled ? t('Already scheduled') : t('Row {{row}}', { row })}
        />
      </View>
      <PreviewBallot topic={{ ...question, options: options.map(({ label }) => label) }} />
      <CloseTime topic={question} />
    </Card>
  );
}

export function ProblemCard({ row, causes }: RowProblems): ReactNode {
  const { t } = useTranslation();
  const place = row ? t('Row {{row}}', { row }) : t('The whole sheet');
  return (
    <Card role="group" aria-label={place} style={styles.problem}>
      <Text bold color="danger">
        {place}
      </Text>
      {causes.map((cause) => (
        <Text key={cause}>{t(cause)}</Text>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
  problem: { gap: space.xs, paddingVertical: space.md },
});

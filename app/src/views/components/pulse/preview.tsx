import type { NewTopic } from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, space, themedStyles } from '~/lib/theme';
import { Card } from '../card';
import { BallotOptions } from '../poll/ballot-options';
import { QuestionHeading } from './question-heading';
import { Text } from '../text';

export function PreviewBallot({ topic }: { topic: Omit<NewTopic, 'durationMinutes'> }): ReactNode {
  const options = topic.options.map((label, position) => ({ id: label, label, position }));
  return (
    <>
      <QuestionHeading question={topic} />
      <BallotOptions
        large
        disabled
        topic={{ ...topic, options, maxChoices: topic.maxChoices ?? options.length }}
        chosen={[]}
        onChoose={() => undefined}
      />
    </>
  );
}

/** The question as members will meet it. `topic` is undefined until the form is valid. */
export function Preview({ topic }: { topic: NewTopic | undefined }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.band}>
      <Text heading bold color="onChrome" style={styles.label}>
        {t('Preview')}
      </Text>
      <Card>
        {topic ? (
          <PreviewBallot topic={topic} />
        ) : (
          <Text color="textMuted">{t('Write the question and its options to see it here.')}</Text>
        )}
      </Card>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  band: {
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.chrome,
  },
  label: { paddingHorizontal: space.sm },
}));

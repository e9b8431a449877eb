import type { Insights } from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TopicOutline } from '~/hooks/topics';
import { space, themedStyles } from '~/lib/theme';
import { topPairings } from '~/hooks/insights/figures';
import { Card } from '~/views/components/card';
import { OptionDisc } from '~/views/components/poll/option-disc';
import { Text } from '~/views/components/text';

interface Props {
  topic: TopicOutline;
  together: NonNullable<Insights['together']>;
}

export function ChosenTogether({ topic: { options, myOptionIds }, together }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const mine = options
    .filter(({ id }) => myOptionIds?.includes(id))
    .map(({ position }) => position);
  const nameOf = (position: number): string => options[position]?.label ?? '';
  const average = Math.round((together.voteCount * 10) / together.participantCount) / 10;

  return (
    <Card>
      <View>
        <Text heading bold>
          {t('Chosen together')}
        </Text>
        <Text size="secondary" color="textMuted">
          {t('Picks per participant, on average: {{average, number}}', { average })}
        </Text>
      </View>
      {topPairings(together.pairs, mine).map(({ first, second, percent }) => (
        <View key={`${first}-${second}`} style={styles.pairing}>
          <View style={styles.discs}>
            <OptionDisc position={first} />
            <OptionDisc position={second} />
          </View>
          <Text size="secondary">
            {t('{{percent}}% of those who chose {{first}} also chose {{second}}', {
              percent,
              first: nameOf(first),
              second: nameOf(second),
            })}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  pairing: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  discs: { flexDirection: 'row', gap: 2 },
}));

import type { Usage } from '@live-topic-voting/contract';
import moment from 'moment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { space, themedStyles, useTheme, type Accent } from '~/lib/theme';
import { Card } from '~/views/components/card';
import { Text } from '~/views/components/text';

interface Props extends Pick<Usage, 'days'> {
  figure: 'voters' | 'topics' | 'comments';
  title: string;
  color: Accent;
}

const plotHeight = 88;
/** So that one beside a thousand still shows. */
const shortestBar = 2;

/** A bar for each day, on a scale of its own. The sentence above it says what the bars show. */
export function DailyChart({ days, figure, title, color }: Props): ReactNode {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const counts = days.map((day) => day[figure]);
  const most = Math.max(...counts);
  const dateAt = (place: number): string => moment(days[place]?.date).format(t('ddd, MMM D'));
  const heightOf = (count: number): number =>
    count && Math.max(shortestBar, (count / most) * plotHeight);

  return (
    <Card style={styles.card}>
      <Text heading bold>
        {title}
      </Text>
      <Text size="secondary" color="textMuted" tabular>
        {most === 0
          ? t('None in the last {{days}} days', { days: days.length })
          : t('{{today, number}} today. The most was {{most, number}}, on {{date}}.', {
              today: counts.at(-1),
              most,
              date: dateAt(counts.lastIndexOf(most)),
            })}
      </Text>
      {most > 0 && (
        <View aria-hidden style={styles.chart}>
          <Text size="meta" color="textMuted" tabular>
            {most.toLocaleString(i18n.language)}
          </Text>
          <View style={styles.plot}>
            {days.map(({ date, [figure]: count }) => (
              <View
                key={date}
                style={[styles.bar, { height: heightOf(count), backgroundColor: colors[color] }]}
              />
            ))}
          </View>
          <View style={styles.axis}>
            <Text size="meta" color="textMuted">
              {dateAt(0)}
            </Text>
            <Text size="meta" color="textMuted">
              {t('Today')}
            </Text>
          </View>
        </View>
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: space.xs },
  chart: { gap: 2, marginTop: space.xs },
  plot: {
    height: plotHeight + 2,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 2,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    borderBottomWidth: 1,
    borderBottomColor: colors.outline,
  },
  bar: { flex: 1, borderTopLeftRadius: 2, borderTopRightRadius: 2 },
  axis: { flexDirection: 'row', justifyContent: 'space-between', gap: space.sm },
}));

import moment from 'moment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import type { WeekDay } from '~/hooks/pulse-schedule/week';
import { radius, space, themedStyles, touchTarget, useTheme } from '~/lib/theme';
import { Card } from '~/views/components/card';
import { Icon } from '~/views/components/icon';
import { Text } from '~/views/components/text';

/** Below this window width, seven days that a thumb can hit do not fit in one row. */
const oneRowWidth = 360;

interface DayProps extends WeekDay {
  onPress: () => void;
}

function Day({ day, count, onPress }: DayProps): ReactNode {
  const { t } = useTranslation();
  const { stacked } = useTheme();
  const twoRows = useWindowDimensions().width < oneRowWidth || stacked;
  const styles = useStyles();
  const color = count > 0 ? 'onPrimary' : 'text';
  const state = count > 0 ? t('{{count, number}} questions', { count }) : t('Empty');
  return (
    <Pressable
      role="button"
      aria-label={`${moment(day).format(t('dddd, MMMM D'))}: ${state}`}
      onPress={onPress}
      style={({ pressed }) => [
        styles.day,
        twoRows && styles.wide,
        count > 0 && styles.filled,
        pressed && (count > 0 ? styles.filledPressed : styles.pressed),
      ]}
    >
      <Text size="meta" color={color}>
        {moment(day).format('ddd')}
      </Text>
      <Text bold tabular color={color}>
        {moment(day).date()}
      </Text>
      <View style={styles.mark}>
        <Icon name={count > 0 ? 'flash' : 'add'} size={14} color={color} />
        {count > 0 && (
          <Text size="meta" bold color={color}>
            {count}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

interface Props {
  days: WeekDay[];
  onPress: (day: number) => void;
}

/** Which of the coming days have a question, and which are empty. */
export function Week({ days, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const empty = days.filter(({ count }) => count === 0).length;
  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <Text heading bold>
          {t('Next 7 days')}
        </Text>
        <Text size="secondary" color={empty > 0 ? 'textMuted' : 'success'}>
          {empty > 0 ? t('{{count, number}} empty days', { count: empty }) : t('No empty days')}
        </Text>
      </View>
      <View style={styles.days}>
        {days.map(({ day, count }) => (
          <Day key={day} day={day} count={count} onPress={() => onPress(day)} />
        ))}
      </View>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { padding: space.sm, gap: space.xs },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
    padding: space.sm,
  },
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: 2 },
  day: {
    flexGrow: 1,
    flexBasis: touchTarget,
    alignItems: 'center',
    paddingVertical: space.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radius.card,
  },
  wide: { flexBasis: '22%', maxWidth: '24.5%' },
  filled: { borderStyle: 'solid', borderColor: colors.primary, backgroundColor: colors.primary },
  pressed: { backgroundColor: colors.sunken },
  filledPressed: { backgroundColor: colors.primaryPressed },
  mark: { flexDirection: 'row', alignItems: 'center', minHeight: 18 },
}));

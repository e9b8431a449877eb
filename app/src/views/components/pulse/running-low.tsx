import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { WeekDay } from '~/hooks/pulse-schedule/week';
import { radius, space, themedStyles } from '~/lib/theme';
import { Icon } from '../icon';
import { Text } from '../text';

const enoughDays = 3;

interface Props {
  week: WeekDay[] | undefined;
  style?: StyleProp<ViewStyle>;
}

/** Warns moderators while fewer than three of the coming days have a question. */
export function RunningLow({ week, style }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = week?.filter((day) => day.count > 0).length ?? enoughDays;
  if (count >= enoughDays) return null;
  return (
    <View role="status" style={[styles.warning, style]}>
      <Icon name="warning-outline" color="warnText" />
      <Text size="secondary" color="warnText">
        {count === 0
          ? t('Pulse has no question for the next 7 days')
          : t('Pulse is running low: only {{count}} of the next 7 days have a question', { count })}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.warnBg,
  },
}));

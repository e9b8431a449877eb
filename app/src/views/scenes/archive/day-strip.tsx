import moment from 'moment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useClock } from '~/lib/clock';
import { space, themedStyles } from '~/lib/theme';
import { Text } from '~/views/components/text';

interface Props {
  startsAt: number;
  /** The day is when its topics close, and not when they were joined or saved. */
  closing: boolean;
}

export function DayStrip({ startsAt, closing }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const daysAhead = useClock((now) => moment(startsAt).diff(moment(now).startOf('day'), 'days'));
  const date = moment(startsAt).format('LL');
  const nearDays: Record<number, string> = closing
    ? { 0: t('Closes today'), 1: t('Closes tomorrow') }
    : { 0: t('Today'), [-1]: t('Yesterday') };

  return (
    <View style={styles.strip}>
      <Text heading bold size="secondary" color="textMuted">
        {nearDays[daysAhead] ?? (closing ? t('Closes {{date}}', { date }) : date)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // Opaque, because cards scroll under it.
  strip: {
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    backgroundColor: colors.page,
  },
}));

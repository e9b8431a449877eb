import moment from 'moment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useClock } from '~/lib/clock';
import { space, themedStyles } from '~/lib/theme';
import { Column } from '~/views/components/column';
import { Text } from '~/views/components/text';

/** How far the orange reaches down behind the first card. */
const overlap = 88;

interface Props {
  /** How many questions are known to be waiting. */
  left: number;
  /** Whether the server has said that there are no more. */
  isConfirmed: boolean;
  /** Stays under the thumb, however long the content is. */
  footer?: ReactNode;
  children: ReactNode;
}

/** White cards on the orange band, under today's date. */
export function Panel({ left, isConfirmed, footer, children }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const date = useClock((now) => moment(now).format(t('dddd, MMMM D')));
  return (
    <>
      <ScrollView bounces={false}>
        <View style={styles.band}>
          <Column style={styles.status}>
            <Text size="secondary" color="onChromeMuted">
              {date}
            </Text>
            {(left > 0 || isConfirmed) && (
              <Text bold tabular size="secondary" color="onChrome">
                {left > 0 ? t('{{count, number}} left', { count: left }) : t('All caught up')}
              </Text>
            )}
          </Column>
        </View>
        <Column style={styles.cards}>{children}</Column>
      </ScrollView>
      {!!footer && (
        <View style={styles.footer}>
          <Column>{footer}</Column>
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  band: { backgroundColor: colors.chrome, paddingBottom: overlap },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
  },
  cards: { marginTop: -overlap, gap: space.sm, padding: space.sm, paddingTop: 0 },
  footer: {
    padding: space.sm,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));

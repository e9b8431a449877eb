import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useClock } from '~/lib/clock';
import { dayAndTimeLabel } from '~/lib/calendar';
import { radius, space, themedStyles } from '~/lib/theme';
import { Button } from '~/views/components/button';
import { Icon } from '~/views/components/icon';
import { Text } from '~/views/components/text';

interface Props {
  nextAt: string | null | undefined;
  /** The smaller form, for under the last question. */
  inline?: boolean;
}

export function CaughtUp({ nextAt, inline }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const when = useClock((now) => (nextAt ? dayAndTimeLabel(t, nextAt, now) : null));
  return (
    <View style={[styles.state, inline ? styles.inline : styles.alone]}>
      {!inline && (
        <View style={styles.disc}>
          <Icon name="flash" size={36} color="primary" />
        </View>
      )}
      <Text heading center bold size={inline ? 'body' : 'subheading'}>
        {t('No new Pulse — check back later')}
      </Text>
      {!!when && (
        <Text center color="info" size={inline ? 'secondary' : 'body'}>
          {t('Next question: {{when}}', { when })}
        </Text>
      )}
      <Button
        kind="secondary"
        small={inline}
        label={t('Browse topics')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Home' })}
        style={styles.action}
      />
    </View>
  );
}

const discSize = 72;

const useStyles = themedStyles((colors) => ({
  state: { alignItems: 'center' },
  alone: { gap: space.md, paddingVertical: space.xxl },
  inline: {
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.page,
  },
  disc: {
    width: discSize,
    height: discSize,
    borderRadius: discSize / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tint,
  },
  action: { marginTop: space.xs, minWidth: 160 },
}));

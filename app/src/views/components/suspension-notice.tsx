import moment from 'moment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useIsSuspended, useSuspensionTerms } from '~/hooks/account/suspension';
import { radius, space, themedStyles, touchTarget } from '~/lib/theme';
import { Icon } from './icon';
import { Text } from './text';
import { writeTo } from './write-to';

function Contact({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Pressable
      role="link"
      onPress={() => writeTo(t, email)}
      style={({ pressed }) => [styles.contact, pressed && styles.pressed]}
    >
      <Text size="secondary" bold color="warnText" style={styles.underlined}>
        {t('Think this is a mistake? Write to {{email}}', { email })}
      </Text>
    </Pressable>
  );
}

/** Why a suspended member cannot post, until when, and whom to ask. Draws nothing for anyone else. */
export function SuspensionNotice(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const terms = useSuspensionTerms();
  if (!useIsSuspended()) return null;

  const facts = terms && [
    terms.reason ? t('Reason: {{reason}}', { reason: terms.reason }) : t('No reason was given'),
    terms.endsAt
      ? t('Lasts until {{time}}', { time: moment(terms.endsAt).format('LLL') })
      : t('Lasts until a moderator lifts it'),
  ];
  return (
    <View role="alert" style={styles.notice}>
      <View style={styles.heading}>
        <Icon name="hand-left" color="warnText" />
        <Text bold color="warnText">
          {t('Your account is suspended')}
        </Text>
      </View>
      {[...(facts ?? []), t('You can browse and save, but not vote or post.')].map((line) => (
        <Text key={line} size="secondary" color="warnText">
          {line}
        </Text>
      ))}
      {!!terms?.contactEmail && <Contact email={terms.contactEmail} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  notice: {
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.warnBg,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  contact: { minHeight: touchTarget, justifyContent: 'center', borderRadius: radius.button },
  pressed: { backgroundColor: colors.sunken },
  underlined: { textDecorationLine: 'underline' },
}));

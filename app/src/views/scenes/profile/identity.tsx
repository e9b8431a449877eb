import type { User } from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSettingsStalled } from '~/hooks/account/sync';
import { openSignIn } from '~/hooks/session/sign-in-gate';
import { space } from '~/lib/theme';
import { Badge } from '~/views/components/badge';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { Icon } from '~/views/components/icon';
import { InlineMessage } from '~/views/components/inline-message';
import { SuspensionNotice } from '~/views/components/suspension-notice';
import { Text } from '~/views/components/text';
import { useCramped } from '~/views/components/use-cramped';

function Guest(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Text heading size="heading">
        {t('Have your say')}
      </Text>
      <Text color="textMuted">{t('Members vote, comment, save topics and answer Pulse.')}</Text>
      <Button label={t('Sign in')} onPress={() => openSignIn()} />
    </>
  );
}

function Member({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const stalled = useSettingsStalled();
  const cramped = useCramped();
  return (
    <>
      <View style={styles.row}>
        {!cramped && <Icon name="person-circle" size={48} color="primaryText" />}
        <View style={styles.name}>
          <Text heading size="heading" style={styles.handle}>
            {user.handle}
          </Text>
          {user.role === 'moderator' && <Badge tone="info" label={t('Moderator')} />}
        </View>
      </View>
      <SuspensionNotice />
      {stalled && (
        <InlineMessage
          tone="note"
          message={t('Your latest settings are on this device only, until the server answers.')}
        />
      )}
    </>
  );
}

/** Who is signed in, or the way to sign in. */
export function Identity({ user }: { user: User | null }): ReactNode {
  return <Card style={styles.card}>{user ? <Member user={user} /> : <Guest />}</Card>;
}

const styles = StyleSheet.create({
  card: { margin: space.sm, marginBottom: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  name: { flex: 1, alignItems: 'flex-start', gap: 2 },
  handle: { maxWidth: '100%' },
});

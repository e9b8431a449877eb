import type { Passkey } from '@live-topic-voting/contract';
import moment from 'moment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRemovePasskey } from '~/hooks/passkeys';
import { space } from '~/lib/theme';
import { Card } from '~/views/components/card';
import { confirm } from '~/views/components/confirm';
import { Icon } from '~/views/components/icon';
import { IconButton } from '~/views/components/icon-button';
import { InlineMessage } from '~/views/components/inline-message';
import { Text } from '~/views/components/text';

export function PasskeyCard({ passkey }: { passkey: Passkey }): ReactNode {
  const { t } = useTranslation();
  const { run, busy, problem } = useRemovePasskey(passkey.id);
  const date = moment(passkey.createdAt).format('lll');

  const remove = async (): Promise<void> => {
    const sure = await confirm({
      title: t('Remove this passkey?'),
      message: t('It will no longer sign you in. A code by email still works.'),
      action: t('Remove passkey'),
    });
    if (sure) run();
  };

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Icon name="key-outline" color="primaryText" />
        <Text style={styles.label}>{t('Added {{date}}', { date })}</Text>
        <IconButton
          icon="trash-outline"
          color="danger"
          label={t('Remove the passkey added {{date}}', { date })}
          disabled={busy}
          onPress={() => void remove()}
        />
      </View>
      <InlineMessage message={problem} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.sm, paddingEnd: space.sm, gap: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  label: { flex: 1 },
});

import type { Moderator } from '@live-topic-voting/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppoint, useModerators, useRemoveModerator } from '~/hooks/moderation/moderators';
import { space, touchTarget } from '~/lib/theme';
import { showToast } from '~/lib/toast';
import { Avatar } from '~/views/components/avatar';
import { Badge } from '~/views/components/badge';
import { Button } from '~/views/components/button';
import { confirm } from '~/views/components/confirm';
import { FullRow, FullRowsSkeleton } from '~/views/components/full-row';
import { Input } from '~/views/components/input';
import { SectionLabel } from '~/views/components/list-row';
import { LoadState } from '~/views/components/load-state';
import { Text } from '~/views/components/text';
import { SettingsScreen } from './settings-screen';

function Appoint(): ReactNode {
  const { t } = useTranslation();
  const [handle, setHandle] = useState('');
  const form = useAppoint({
    entered: [handle],
    onDone(moderator, sent) {
      setHandle((now) => (now === sent ? '' : now));
      showToast(t('{{handle}} is a moderator', { handle: moderator.handle }));
    },
  });
  const appoint = (): void => form.run(handle);
  return (
    <FullRow>
      <Input
        label={t('Handle')}
        hint={t('A moderator can hide posts, suspend members and publish Pulse questions.')}
        value={handle}
        onChangeText={setHandle}
        onSubmitEditing={appoint}
        error={form.errorOf('handle') ?? form.problem}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button writes label={t('Appoint as moderator')} busy={form.busy} onPress={appoint} />
    </FullRow>
  );
}

function RemoveButton({ userId, handle }: Moderator): ReactNode {
  const { t } = useTranslation();
  const removal = useRemoveModerator(userId);
  const ask = async (): Promise<void> => {
    const question = {
      title: t('Remove {{handle}} as a moderator?', { handle }),
      message: t('They stay a member, and their decisions stand.'),
      action: t('Remove'),
    };
    if (await confirm(question)) removal.run();
  };
  return (
    <Button
      writes
      small
      kind="plain"
      label={t('Remove')}
      aria-label={t('Remove {{name}}', { name: handle })}
      busy={removal.busy}
      onPress={() => void ask()}
    />
  );
}

function Team({ editable }: { editable: boolean }): ReactNode {
  const { t } = useTranslation();
  const query = useModerators();
  if (!query.data) return <LoadState query={query} skeleton={<FullRowsSkeleton />} />;
  return query.data.items.map((moderator) => (
    <FullRow key={moderator.userId} style={styles.row}>
      <View style={styles.person}>
        <Avatar handle={moderator.handle} size={32} />
        <Text bold>{moderator.handle}</Text>
      </View>
      {moderator.isOwner ? (
        <View>
          <Badge tone="info" label={t('Owner')} />
        </View>
      ) : (
        editable && <RemoveButton {...moderator} />
      )}
    </FullRow>
  ));
}

export function ModeratorsScene(): ReactNode {
  const { t } = useTranslation();
  return (
    <SettingsScreen flush>
      {({ isOwner }) => (
        <>
          {isOwner && <Appoint />}
          <SectionLabel>{t('Owners and moderators')}</SectionLabel>
          <Team editable={isOwner} />
        </>
      )}
    </SettingsScreen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: space.xs,
  },
  person: {
    minHeight: touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
});

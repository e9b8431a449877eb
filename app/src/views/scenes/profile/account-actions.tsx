import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteAccount, useExport } from '~/hooks/account';
import { requireConnection } from '~/hooks/session/sign-in-gate';
import { signOut } from '~/store/change-account';
import { ask } from '~/views/components/confirm';
import { ListRow, SectionLabel } from '~/views/components/list-row';

function ExportRow(): ReactNode {
  const { t } = useTranslation();
  const { run, busy } = useExport();
  return (
    <ListRow
      navigates={false}
      icon="download-outline"
      label={t('Export my data')}
      detail={busy ? t('Preparing your file…') : t('Everything held about you, as a JSON file')}
      onPress={() => run()}
    />
  );
}

function DeleteRow(): ReactNode {
  const { t } = useTranslation();
  const { run, busy } = useDeleteAccount();
  const askFirst = async (): Promise<void> => {
    const withTopics = t('Delete account and topics');
    const action = await ask({
      title: t('Delete your account?'),
      message: t(
        'You are signed out everywhere and your comments are erased at once. Your personal data is removed within 30 days. Your votes stay, no longer linked to you, and so do your topics unless you delete them too. This cannot be undone.',
      ),
      actions: [t('Delete my account'), withTopics],
    });
    if (action) run({ topics: action === withTopics ? 'delete' : 'keep' });
  };
  return (
    <ListRow
      destructive
      navigates={false}
      icon="trash-outline"
      label={t('Delete account')}
      detail={busy ? t('Sending your request…') : undefined}
      onPress={() => busy || requireConnection(() => void askFirst())}
    />
  );
}

export function AccountActions(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionLabel>{t('Account')}</SectionLabel>
      <ListRow
        icon="key-outline"
        label={t('Passkeys')}
        onPress={() => navigation.navigate('Passkeys')}
      />
      <ExportRow />
      <ListRow navigates={false} icon="log-out-outline" label={t('Sign out')} onPress={signOut} />
      <DeleteRow />
    </>
  );
}

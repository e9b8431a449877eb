import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { exportMyData } from '~/lib/account/export';
import { deleteAccount, signOut } from '~/lib/account/leave';
import { errorMessage } from '~/lib/http/api-error';
import { showToast } from '~/lib/toast';
import { confirm } from '~/views/components/confirm';
import { ListRow, SectionLabel } from '~/views/components/list-row';

const onError = (error: Error): void => showToast(errorMessage(error));

function ExportRow(): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({ mutationFn: exportMyData, onError });
  return (
    <ListRow
      navigates={false}
      icon="download-outline"
      label={t('Export my data')}
      detail={
        isPending ? t('Preparing your file…') : t('Everything held about you, as a JSON file')
      }
      onPress={() => isPending || mutate()}
    />
  );
}

function DeleteRow(): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => showToast(t('Your account will be removed within 30 days')),
    onError,
  });
  const ask = async (): Promise<void> => {
    const sure = await confirm({
      title: t('Delete your account?'),
      message: t(
        'You are signed out everywhere and your comments are erased at once. Your personal data is removed within 30 days. Your votes and topics stay, no longer linked to you. This cannot be undone.',
      ),
      action: t('Delete my account'),
    });
    if (sure) mutate();
  };
  return (
    <ListRow
      destructive
      navigates={false}
      icon="trash-outline"
      label={t('Delete account')}
      detail={isPending ? t('Sending your request…') : undefined}
      onPress={() => isPending || void ask()}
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

import { refusals } from '@live-topic-voting/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { forgetSignInProgress } from '~/store/sign-in-progress';
import { Button } from '~/views/components/button';
import { InlineMessage } from '~/views/components/inline-message';
import { Text } from '~/views/components/text';

export function MailboxTaken(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Text heading size="heading">
        {t('You already have an account')}
      </Text>
      <InlineMessage tone="note" message={t(refusals.mailbox_taken.message)} />
      <Text color="textMuted">
        {t('Addresses that differ only by a +tag, or by dots in Gmail, reach the same mailbox.')}
      </Text>
      <Button label={t('Use another address')} onPress={forgetSignInProgress} />
    </>
  );
}

export function SignUpPaused(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Text heading size="heading">
        {t('An account cannot be created')}
      </Text>
      <InlineMessage tone="note" message={t(refusals.too_young.message)} />
      <Text color="textMuted">
        {t('You can still browse topics, and see their results once they close.')}
      </Text>
      <Button label={t('Keep browsing')} onPress={() => navigation.goBack()} />
    </>
  );
}

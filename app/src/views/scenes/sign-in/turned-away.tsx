import { refusals } from '@live-topic-voting/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFreshCommunity } from '~/hooks/community';
import { forgetSignInProgress } from '~/store/sign-in-progress';
import { Button, type ButtonProps } from '~/views/components/button';
import { InlineMessage } from '~/views/components/inline-message';
import { Text } from '~/views/components/text';
import { useJoiningNotice } from '~/views/components/use-joining-notice';

interface Props {
  title: string;
  reason: string;
  hint: string | undefined;
  action: ButtonProps;
}

/** Takes the place of a form that no other entry would get past. */
function TurnedAway({ title, reason, hint, action }: Props): ReactNode {
  return (
    <>
      <Text heading size="heading">
        {title}
      </Text>
      <InlineMessage tone="note" message={reason} />
      <Text color="textMuted">{hint}</Text>
      <Button {...action} />
    </>
  );
}

export function MailboxTaken(): ReactNode {
  const { t } = useTranslation();
  return (
    <TurnedAway
      title={t('You already have an account')}
      reason={t(refusals.mailbox_taken.message)}
      hint={t('Addresses that differ only by a +tag, or by dots in Gmail, reach the same mailbox.')}
      action={{ label: t('Use another address'), onPress: forgetSignInProgress }}
    />
  );
}

export function DomainNotAllowed(): ReactNode {
  const { t } = useTranslation();
  useFreshCommunity();
  return (
    <TurnedAway
      title={t('An account cannot be created')}
      reason={t(refusals.domain_not_allowed.message)}
      hint={useJoiningNotice()}
      action={{ label: t('Use another address'), onPress: forgetSignInProgress }}
    />
  );
}

export function SignUpPaused(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TurnedAway
      title={t('An account cannot be created')}
      reason={t(refusals.too_young.message)}
      hint={t('You can still browse topics, and see their results once they close.')}
      action={{ label: t('Keep browsing'), onPress: () => navigation.goBack() }}
    />
  );
}

import { limits } from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMutes } from '~/hooks/mutes';
import { space } from '~/lib/theme';
import { useUser } from '~/store/credentials';
import { LoadState } from '~/views/components/load-state';
import { ScrollScreen } from '~/views/components/screen';
import { SignInInvitation } from '~/views/components/sign-in-invitation';
import { Skeleton } from '~/views/components/skeleton';
import { Text } from '~/views/components/text';
import { MutedCategories } from './categories';
import { MutedKeywords } from './keywords';

function MemberMutes(): ReactNode {
  const { t } = useTranslation();
  const query = useMutes();
  if (!query.data) {
    const cards = [160, 280].map((height) => <Skeleton key={height} height={height} />);
    return <LoadState query={query} skeleton={cards} />;
  }
  return (
    <>
      <MutedKeywords mutes={query.data.filter(({ kind }) => kind === 'keyword')} />
      <MutedCategories mutes={query.data.filter(({ kind }) => kind === 'category')} />
      <Text size="secondary" color="textMuted" center tabular style={{ padding: space.sm }}>
        {t('{{used}} of {{max}} mutes used', { used: query.data.length, max: limits.mutes })}
      </Text>
    </>
  );
}

export function MutesScene(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  return (
    <ScrollScreen>
      {user ? (
        <MemberMutes />
      ) : (
        <SignInInvitation
          icon="volume-mute-outline"
          title={t('Sign in to mute categories and keywords')}
        />
      )}
    </ScrollScreen>
  );
}

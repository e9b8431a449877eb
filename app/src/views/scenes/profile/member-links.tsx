import type { User } from '@live-topic-voting/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueueCount } from '~/hooks/moderation';
import { ListRow, SectionLabel } from '~/views/components/list-row';
import { InterestsRow } from './interests-row';

export function MemberLinks({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useQueueCount();
  return (
    <>
      <SectionLabel>{t('Content')}</SectionLabel>
      <ListRow
        icon="create-outline"
        label={t('My topics')}
        onPress={() => navigation.navigate('MyTopics')}
      />
      <InterestsRow />
      <ListRow
        icon="eye-off-outline"
        label={t('Mutes')}
        detail={t('Categories and keywords')}
        onPress={() => navigation.navigate('Mutes')}
      />
      <ListRow
        icon="ban-outline"
        label={t('Blocked members')}
        onPress={() => navigation.navigate('Blocks')}
      />
      {user.role === 'moderator' && (
        <ListRow
          icon="shield-checkmark-outline"
          label={t('Moderation')}
          value={count > 0 ? t('{{count, number}} waiting', { count }) : undefined}
          onPress={() => navigation.navigate('Moderation')}
        />
      )}
    </>
  );
}

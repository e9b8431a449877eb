import type { CommunitySettings } from '@live-topic-voting/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOfferedCategories } from '~/hooks/categories';
import { ListRow, SectionLabel } from '~/views/components/list-row';
import { domainList } from '~/views/components/use-joining-notice';
import { SettingsScreen } from './settings-screen';

function OwnersRows({ name, emailDomains }: CommunitySettings): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const categories = useOfferedCategories();
  return (
    <>
      <SectionLabel>{t('Your community')}</SectionLabel>
      <ListRow
        icon="create-outline"
        label={t('Name and rules')}
        detail={name ?? t('No name yet')}
        onPress={() => navigation.navigate('CommunityAbout')}
      />
      <ListRow
        icon="lock-closed-outline"
        label={t('Who can join')}
        detail={domainList(emailDomains) || t('Any email address')}
        onPress={() => navigation.navigate('Domains')}
      />
      <ListRow
        icon="pricetags-outline"
        label={t('Categories')}
        value={String(categories.length)}
        onPress={() => navigation.navigate('Categories')}
      />
    </>
  );
}

export function CommunityScene(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsScreen flush>
      {(settings) => (
        <>
          {settings.isOwner && <OwnersRows {...settings} />}
          <SectionLabel>{t('Moderation')}</SectionLabel>
          <ListRow
            icon="shield-checkmark-outline"
            label={t('Moderators')}
            onPress={() => navigation.navigate('Moderators')}
          />
          <ListRow
            icon="hand-left-outline"
            label={t('Held words')}
            value={String(settings.heldWords.length)}
            onPress={() => navigation.navigate('HeldWords')}
          />
          <ListRow
            icon="bar-chart-outline"
            label={t('Participation')}
            detail={t('Members, voters, topics and comments')}
            onPress={() => navigation.navigate('Usage')}
          />
        </>
      )}
    </SettingsScreen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommunity } from '~/store/community';
import { CommunityRules } from '~/views/components/community-rules';
import { FullRow } from '~/views/components/full-row';
import { ListRow, SectionLabel } from '~/views/components/list-row';
import { Text } from '~/views/components/text';
import { writeTo } from '~/views/components/write-to';

/** Draws nothing until an owner has said something of the community. */
export function AboutCommunity(): ReactNode {
  const { t } = useTranslation();
  const { name, about, rules, contactEmail } = useCommunity();
  if (!about && !rules && !contactEmail) return null;
  return (
    <>
      <SectionLabel>{name ?? t('Community')}</SectionLabel>
      {!!(about ?? rules) && (
        <FullRow>
          {!!about && <Text>{about}</Text>}
          <CommunityRules />
        </FullRow>
      )}
      {!!contactEmail && (
        <ListRow
          icon="mail-outline"
          label={t('Contact address')}
          detail={contactEmail}
          navigates={false}
          onPress={() => writeTo(t, contactEmail)}
        />
      )}
    </>
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FullRow } from '~/views/components/full-row';
import { Interests } from '~/views/components/interests';
import { ListRow } from '~/views/components/list-row';

export function InterestsRow(): ReactNode {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useState(false);
  return (
    <>
      <ListRow
        icon="heart-outline"
        label={t('Your interests')}
        unfolded={unfolded}
        onPress={() => setUnfolded(!unfolded)}
      />
      {unfolded && (
        <FullRow>
          <Interests hideLabel />
        </FullRow>
      )}
    </>
  );
}

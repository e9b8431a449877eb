import { categoryIds, type CategoryId } from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '~/lib/theme';
import { categoryLabel } from '~/hooks/topics/labels';
import { changeSettings, useSettings } from '~/store/settings';
import { Chip } from './chip';
import { Field } from './field';

export function Interests({ hideLabel }: { hideLabel?: boolean }): ReactNode {
  const { t } = useTranslation();
  const interests = useSettings((settings) => settings.interests);
  const toggle = (id: CategoryId): void =>
    changeSettings({
      interests: interests.includes(id)
        ? interests.filter((other) => other !== id)
        : [...interests, id],
    });

  return (
    <Field
      hideLabel={hideLabel}
      label={t('Your interests')}
      hint={t('These come first when you choose a category.')}
    >
      <View role="group" aria-label={t('Your interests')} style={styles.chips}>
        {categoryIds.map((id) => (
          <Chip
            key={id}
            label={categoryLabel(t, id)}
            selected={interests.includes(id)}
            onPress={() => toggle(id)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});

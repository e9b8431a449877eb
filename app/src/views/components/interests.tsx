import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '~/lib/theme';
import { useOfferedCategories } from '~/hooks/categories';
import { changeSettings, useSettings } from '~/store/settings';
import { Chip } from './chip';
import { Field } from './field';

export function Interests({ hideLabel }: { hideLabel?: boolean }): ReactNode {
  const { t } = useTranslation();
  const interests = useSettings((settings) => settings.interests);
  const categories = useOfferedCategories(interests);
  const toggle = (id: string): void =>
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
        {categories.map(({ id, label }) => (
          <Chip
            key={id}
            label={label}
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

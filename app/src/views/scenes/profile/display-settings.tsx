import { themes } from '@live-topic-voting/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { languageNames } from '~/lib/language-names';
import { space, themedStyles } from '~/lib/theme';
import { changeSettings, useSettings } from '~/store/settings';
import { ListRow, SectionLabel, SwitchRow } from '~/views/components/list-row';
import { Segments } from '~/views/components/segments';
import { Text } from '~/views/components/text';

export function DisplaySettings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const settings = useSettings();
  const themeNames = { system: t('System'), light: t('Light'), dark: t('Dark') };

  return (
    <>
      <SectionLabel>{t('Display')}</SectionLabel>
      <View style={styles.theme}>
        <Text>{t('Theme')}</Text>
        <Segments
          role="radio"
          label={t('Theme')}
          choices={themes.map((value) => ({ value, label: themeNames[value] }))}
          value={settings.theme}
          onChange={(theme) => changeSettings({ theme })}
        />
      </View>
      <ListRow
        icon="language-outline"
        label={t('Language')}
        value={languageNames[settings.language]}
        onPress={() => navigation.navigate('Language')}
      />

      <SectionLabel>{t('Accessibility')}</SectionLabel>
      <SwitchRow
        icon="text-outline"
        label={t('Larger text')}
        detail={t('On top of your system’s text size')}
        value={settings.largeText}
        onChange={(largeText) => changeSettings({ largeText })}
      />
      <SwitchRow
        icon="pause-circle-outline"
        label={t('Reduced motion')}
        detail={t('Always on when your system asks for it')}
        value={settings.reduceMotion}
        onChange={(reduceMotion) => changeSettings({ reduceMotion })}
      />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  theme: {
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    gap: space.sm,
    backgroundColor: colors.surface,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
  },
}));

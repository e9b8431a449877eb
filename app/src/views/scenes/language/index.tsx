import { languages, type Language } from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { languageNames } from '~/lib/language-names';
import type { SceneProps } from '~/lib/nav/routes';
import { space, themedStyles } from '~/lib/theme';
import { changeSettings, useSettings } from '~/store/settings';
import { Checkable } from '~/views/components/checkable';
import { Icon } from '~/views/components/icon';
import { ScrollScreen } from '~/views/components/screen';
import { Text } from '~/views/components/text';

export function LanguageScene({ navigation }: SceneProps<'Language'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const current = useSettings((settings) => settings.language);
  const choose = (language: Language): void => {
    changeSettings({ language });
    navigation.goBack();
  };

  return (
    <ScrollScreen flush>
      <View role="radiogroup" aria-label={t('Language')}>
        {languages.map((language) => (
          <Checkable
            key={language}
            role="radio"
            checked={language === current}
            onPress={() => choose(language)}
            style={({ pressed }) => [styles.row, pressed && styles.pressed]}
          >
            <Text bold={language === current}>{languageNames[language]}</Text>
            {language === current && <Icon name="checkmark" color="primaryText" />}
          </Checkable>
        ))}
      </View>
      <Text size="secondary" color="textMuted" style={styles.note}>
        {t('Spanish and Japanese are machine-translated.')}
      </Text>
    </ScrollScreen>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    padding: space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    backgroundColor: colors.surface,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
  },
  pressed: { backgroundColor: colors.sunken },
  note: { padding: space.lg },
}));

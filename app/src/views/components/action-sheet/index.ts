import { useActionSheet as useLibrarySheet } from '@expo/react-native-action-sheet';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { columnWidth, fontSizes, useTheme } from '~/lib/theme';
import { ChooseContext } from './host';
import { nameNextSheet } from './sheet-on-web';

export interface SheetAction {
  label: string;
  onPress: () => void;
  destructive?: boolean;
}

/** Opens a sheet of actions, with Cancel after them. */
export function useActionSheet(): (title: string, actions: SheetAction[]) => void {
  const { t } = useTranslation();
  const { colors, dark, textScale } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { showActionSheetWithOptions } = useLibrarySheet();
  const choose = use(ChooseContext);
  const fontSize = Math.round(fontSizes.body * textScale);

  return (title, actions) => {
    Keyboard.dismiss();
    nameNextSheet(title);
    showActionSheetWithOptions(
      {
        title,
        options: [...actions.map(({ label }) => label), t('Cancel')],
        cancelButtonIndex: actions.length,
        cancelButtonTintColor: colors.primaryText,
        destructiveButtonIndex: actions.flatMap(({ destructive }, at) => (destructive ? at : [])),
        userInterfaceStyle: dark ? 'dark' : 'light',
        // The rest is for Android and the web, where the library draws the sheet itself.
        useModal: true,
        destructiveColor: colors.danger,
        textStyle: { maxWidth: '100%', fontSize, color: colors.text },
        titleTextStyle: { maxWidth: '100%', fontSize, fontWeight: '700', color: colors.text },
        containerStyle: {
          width: '100%',
          maxWidth: columnWidth,
          maxHeight: height - top,
          alignSelf: 'center',
          paddingBottom: bottom,
          backgroundColor: colors.surface,
        },
      },
      (index) => {
        const action = actions[index ?? actions.length];
        // A new object, so that the same choice twice in a row runs twice.
        choose(action && { onPress: action.onPress });
      },
    );
  };
}

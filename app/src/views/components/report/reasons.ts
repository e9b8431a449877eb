import { useActionSheet } from '@expo/react-native-action-sheet';
import { reportReasons, type ReportReason } from '@live-topic-voting/contract';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { columnWidth, fontSizes, useTheme } from '~/lib/theme';
import { nameNextSheet } from './sheet-on-web';

export function reasonLabel(t: TFunction, reason: ReportReason): string {
  return {
    spam: t('Spam'),
    harassment: t('Harassment'),
    hate: t('Hate'),
    sexual: t('Sexual content'),
    misinformation: t('Misinformation'),
    other: t('Other'),
  }[reason];
}

/** Opens the action sheet of reasons. Cancelling it calls nothing. */
export function useAskReason(): (onChosen: (reason: ReportReason) => void) => void {
  const { t } = useTranslation();
  const { colors, dark, textScale } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { showActionSheetWithOptions } = useActionSheet();
  const fontSize = Math.round(fontSizes.body * textScale);

  return (onChosen) => {
    const title = t('Why are you reporting this?');
    Keyboard.dismiss();
    nameNextSheet(title);
    showActionSheetWithOptions(
      {
        title,
        options: [...reportReasons.map((reason) => reasonLabel(t, reason)), t('Cancel')],
        cancelButtonIndex: reportReasons.length,
        cancelButtonTintColor: colors.primaryText,
        userInterfaceStyle: dark ? 'dark' : 'light',
        // The rest is for Android and the web, where the library draws the sheet itself.
        useModal: true,
        textStyle: { fontSize, color: colors.text },
        titleTextStyle: { fontSize, fontWeight: '700', color: colors.text },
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
        const reason = reportReasons[index ?? reportReasons.length];
        if (reason) onChosen(reason);
      },
    );
  };
}

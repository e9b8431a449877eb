import type { ReactNode } from 'react';
import { Alert } from 'react-native';
import { i18n } from '~/lib/i18n';
import type { Question } from './question';

/** Asks before something that cannot be undone. Resolves to whether to go ahead. */
export function confirm({ title, message, action }: Question): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: i18n.t('Cancel'), style: 'cancel', onPress: () => resolve(false) },
        { text: action, style: 'destructive', onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

/** The system draws the alert on a phone. */
export function ConfirmHost(): ReactNode {
  return null;
}

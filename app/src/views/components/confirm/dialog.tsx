import type { ReactNode } from 'react';
import { Alert } from 'react-native';
import { i18n } from '~/lib/i18n';
import type { Question } from './question';

/** Resolves to the action that was chosen, or to null for Cancel. */
export function ask({ title, message, actions }: Question): Promise<string | null> {
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: i18n.t('Cancel'), style: 'cancel', onPress: () => resolve(null) },
        ...actions.map((text) => ({
          text,
          style: 'destructive' as const,
          onPress: () => resolve(text),
        })),
      ],
      { cancelable: true, onDismiss: () => resolve(null) },
    );
  });
}

/** The system draws the alert on a phone. */
export function ConfirmHost(): ReactNode {
  return null;
}

import type { TFunction } from 'i18next';
import { Linking } from 'react-native';
import { showToast } from '~/lib/toast';

/** Opens the device's mail app on a new message. */
export function writeTo(t: TFunction, email: string): void {
  Linking.openURL(`mailto:${encodeURI(email)}`).catch(() =>
    showToast(t('No mail app is set up on this device')),
  );
}

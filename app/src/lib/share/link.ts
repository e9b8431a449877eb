import { Platform, Share } from 'react-native';

/** Opens the system's share sheet. */
export async function shareLink(title: string, url: string): Promise<void> {
  // Android's sheet takes text alone. iOS draws a preview of a link that is given apart.
  await Share.share(
    Platform.OS === 'ios' ? { message: title, url } : { title, message: `${title}\n${url}` },
  );
}

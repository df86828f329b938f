import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

export interface TextSharing {
  copyText(text: string): Promise<void>;
  /** Opens the system share sheet. */
  shareText(text: string): Promise<void>;
}

export function createTextSharing(): TextSharing {
  return {
    async copyText(text) {
      await setStringAsync(text);
    },
    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}

import { Share } from 'react-native';

/** Offers text to other apps. Says whether it was copied instead, which the user must be told. */
export async function shareText(message: string): Promise<{ isCopied: boolean }> {
  await Share.share({ message });
  return { isCopied: false };
}

import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

/** Android's share sheet never says whether anything took the file. */
export type ShareResult = 'shared' | 'cancelled' | 'unknown';

/** Android's receiving app may read a file after the share sheet closes, so copies wait here. */
function sharedFolder(): Directory {
  return new Directory(Paths.cache, 'shared');
}

/** Removes the copy that the last share left behind. */
export function forgetSharedFiles(): void {
  const folder = sharedFolder();
  if (folder.exists) {
    folder.delete();
  }
}

/** Offers a file to the share sheet. A browser downloads it. */
export async function shareFile(
  name: string,
  bytes: Uint8Array,
  mimeType: string,
): Promise<ShareResult> {
  forgetSharedFiles();
  const folder = sharedFolder();
  folder.create();
  const file = new File(folder, name);
  file.create();
  file.write(bytes);
  if (Platform.OS === 'ios') {
    // expo-sharing resolves alike whether the sheet was used or closed.
    const { action } = await Share.share({ url: file.uri });
    return action === Share.sharedAction ? 'shared' : 'cancelled';
  }
  await shareAsync(file.uri, { mimeType });
  return 'unknown';
}

import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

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
export async function shareFile(name: string, bytes: Uint8Array, mimeType: string): Promise<void> {
  forgetSharedFiles();
  const folder = sharedFolder();
  folder.create();
  const file = new File(folder, name);
  file.create();
  file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}

import { Directory } from 'expo-file-system';
import { Platform } from 'react-native';

/** iOS grants a folder only until the app closes, and its own backup already holds the records. */
export const CAN_CHOOSE_FOLDER: boolean = Platform.OS === 'android';

/** The folder's address, which Android lets the app write to from then on. Null if cancelled. */
export function chooseFolder(): Promise<string | null> {
  return Directory.pickDirectoryAsync().then(
    ({ uri }) => uri,
    () => null,
  );
}

/** Android's addresses end in the storage's name, a colon and the path, all escaped. */
export function lastNameIn(uri: string): string {
  return decodeURIComponent(uri).split(/[:/]/).filter(Boolean).at(-1) ?? '';
}

/** Returns the new file's address. A write that fails leaves no file. */
export async function saveInFolder(
  folder: string,
  name: string,
  bytes: Uint8Array,
  mimeType: string,
): Promise<string> {
  const file = new Directory(folder).createFile(name, mimeType);
  try {
    file.write(bytes);
  } catch (error) {
    file.delete();
    throw error;
  }
  return file.uri;
}

/** Those that the user has moved or deleted are left alone. */
export function removeFromFolder(folder: string, files: string[]): void {
  for (const file of new Directory(folder).list()) {
    if (files.includes(file.uri)) {
      file.delete();
    }
  }
}

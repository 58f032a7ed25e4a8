import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { PickFile } from './pick-file-type';

export const pickFile: PickFile = async (maxBytes) => {
  // Any type is offered, since phones know none for OFX or QIF and would grey those files out.
  // Android reads the original in place; iOS can only read a copy, which is removed below.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: Platform.OS === 'ios' });
  const [asset] = assets ?? [];
  if (!asset) {
    return { kind: 'cancelled' };
  }
  const file = new File(asset.uri);
  try {
    if ((asset.size ?? file.size) > maxBytes) {
      return { kind: 'tooLarge' };
    }
    return { kind: 'picked', name: asset.name, bytes: await file.bytes() };
  } finally {
    if (file.uri.startsWith(Paths.cache.uri)) {
      file.delete();
    }
  }
};

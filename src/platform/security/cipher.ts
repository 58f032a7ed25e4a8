import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import type { Cipher } from './cipher-type';

export const deviceCipher: Cipher = {
  async seal(key, plain, additionalData) {
    const sealed = await aesEncryptAsync(plain, await AESEncryptionKey.import(key), {
      additionalData,
    });
    return sealed.combined();
  },
  async open(key, sealed, additionalData) {
    const data = AESSealedData.fromCombined(sealed);
    return aesDecryptAsync(data, await AESEncryptionKey.import(key), { additionalData });
  },
};

import type * as native from './share-file';

let lastUrl = '';

export const forgetSharedFiles: typeof native.forgetSharedFiles = () =>
  URL.revokeObjectURL(lastUrl);

export const shareFile: typeof native.shareFile = async (name, bytes, mimeType) => {
  forgetSharedFiles();
  lastUrl = URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>], { type: mimeType }));
  const link = document.createElement('a');
  link.href = lastUrl;
  link.download = name;
  link.click();
  return 'shared';
};

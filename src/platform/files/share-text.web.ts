import type { shareText as onPhone } from './share-text';

/** Most desktop browsers have no share sheet, and copy it. */
export const shareText: typeof onPhone = async (text) => {
  if (typeof navigator.share !== 'function') {
    await navigator.clipboard.writeText(text);
    return { isCopied: true };
  }
  await navigator.share({ text }).catch((error: Error) => {
    if (error.name !== 'AbortError') {
      throw error;
    }
  });
  return { isCopied: false };
};

/** A browser's is complete. */
export function completeTextDecoder(): void {}

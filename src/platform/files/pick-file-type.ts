export type PickedFile =
  | { kind: 'picked'; name: string; bytes: Uint8Array }
  | { kind: 'tooLarge' }
  | { kind: 'cancelled' };

/** Opens the system's file picker. A file over `maxBytes` is refused before any of it is read. */
export type PickFile = (maxBytes: number) => Promise<PickedFile>;

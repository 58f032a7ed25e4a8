import type { PickedFile } from './pick-file-type';

export type Incoming = PickedFile | { kind: 'text'; text: string };

/** Takes what was last shared with the app, once. `cancelled` if there is nothing. */
export type TakeIncoming = (maxBytesFor: (name: string) => number) => Promise<Incoming>;

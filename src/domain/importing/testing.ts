import { strToU8 } from 'fflate';

import { asDay } from '../calendar/days';
import { UNPACED } from './pace';
import { readFile } from './read-file';
import type { Reading, ReadOptions } from './reading';

/** Reads text or bytes as a device in Britain would. For tests. */
export function readSample(
  content: string | Uint8Array,
  { name = 'file.csv', ...options }: Partial<ReadOptions> & { name?: string } = {},
): Promise<Reading> {
  return readFile(
    { name, bytes: typeof content === 'string' ? strToU8(content) : content },
    {
      today: asDay('2027-01-06'),
      language: 'en',
      region: 'GB',
      marks: { decimal: '.', group: ',' },
      weightUnit: 'kg',
      answers: {},
      pace: UNPACED,
      ...options,
    },
  );
}

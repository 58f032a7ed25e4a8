import { Platform } from 'react-native';

import { Turns } from '@/domain/turns';

/**
 * On Android, a call looks its objects up in a map with no lock, and making a new one can resize
 * that map under it. So there a statement or a database is made only while no other call runs.
 */
const turns = Platform.OS === 'android' ? new Turns() : null;

export function making<Value>(work: () => Promise<Value>): Promise<Value> {
  return turns?.write(work) ?? work();
}

export function using<Value>(work: () => Promise<Value>): Promise<Value> {
  return turns?.read(work) ?? work();
}

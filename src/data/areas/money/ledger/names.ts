import { tagsNamed } from '@/data/areas/tags/tags';
import type { Change } from '@/data/engine/store/change';

import type { Details } from '../content-columns';
import { openDirectory } from '../payees/directory';

/** A payee and tags by name, for a caller that has no ids. Those that are new are made. */
export interface Names {
  /** Gives way to a `payeeId`. */
  payee?: string | null;
  /** Beside any `tagIds`. */
  tags?: string[];
}

/** The same inputs, with their names turned into ids. */
export async function withNames<Input extends Names & Partial<Details>>(
  change: Change,
  inputs: Input[],
): Promise<Input[]> {
  const isUnresolved = ({ payee, payeeId }: Input): boolean => Boolean(payee) && !payeeId;
  const directory = inputs.some(isUnresolved) ? await openDirectory(change) : null;
  const named: Input[] = [];
  for (let input of inputs) {
    if (directory && isUnresolved(input)) {
      const payee = directory.orNew(input.payee ?? '');
      await directory.save(change, [payee]);
      input = { ...input, payeeId: payee?.id ?? null };
    }
    if (input.tags?.length) {
      input = {
        ...input,
        tagIds: (input.tagIds ?? []).concat(await tagsNamed(change, input.tags)),
      };
    }
    named.push(input);
  }
  return named;
}

import type { Change } from '@/data/engine/store/change';
import { guessAccount } from '@/domain/money/account-guess';
import type { Currency } from '@/domain/money/currency';
import { CARD_NAME } from '@/domain/money/names';
import { fold } from '@/domain/text';

import { listAccounts } from '../lists';
import { createAccount } from './accounts';
import type { TransactionInput } from './transaction-values';

/** Instalments need a card, so a guess at another account gives way to one, made if there is none. */
export async function onCard<Input extends TransactionInput>(
  change: Change,
  input: Input,
): Promise<Input> {
  if (!input.instalments || input.type !== 'expense' || !input.accountGuessed) {
    return input;
  }
  const accounts = await listAccounts(change);
  const guessed = accounts.find(({ id }) => id === input.accountId);
  if (!guessed || guessed.kind === 'card') {
    return input;
  }
  const currency = input.currency ?? guessed.currency;
  const cards = accounts.filter(({ kind }) => kind === 'card');
  const accountId =
    guessAccount({ ...input, currency }, cards, [])?.accountId ??
    (await firstCard(change, guessed.currency));
  return { ...input, currency, accountId, accountAmount: null };
}

async function firstCard(change: Change, currency: Currency): Promise<string> {
  const taken = (await listAccounts(change)).map(({ name }) => fold(name));
  const plain = CARD_NAME[change.settings.language];
  let name = plain;
  for (let count = 2; taken.includes(fold(name)); count += 1) {
    name = `${plain} ${count}`;
  }
  return (await createAccount(change, { name, kind: 'card', currency })).id;
}

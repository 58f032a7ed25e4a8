import type { CaptureContext, MoneyEntry } from '../entries';
import { entryOf, feesOf } from './message-entry';
import { movementOf } from './movement';
import { sentencesOf } from './sentences';
import { splitMessages } from './split';
import { statementsOf } from './statement';
import { isFromBank } from './voice';

/** Shorter than any message with an amount and a sign of who wrote it. */
const MIN_LENGTH = 16;

export interface Messages {
  entries: MoneyEntry[];
  /** How many told of no payment. */
  notices: number;
  /** Charges that messages name beside their sum. They are saved only if the user asks. */
  fees: MoneyEntry[];
}

/** Both accounts of a transfer may tell of it. The one that it left names its digits. */
function withoutEchoes(entries: MoneyEntry[]): MoneyEntry[] {
  const keyOf = ({ amount, currency, day, accountId, toAccountId }: MoneyEntry): string =>
    [amount, currency, day, accountId, toAccountId].join();
  const sent = new Set(
    entries.filter(({ kind, message }) => kind === 'transfer' && message?.digits).map(keyOf),
  );
  return entries.filter((entry) => entry.message?.digits ?? !sent.has(keyOf(entry)));
}

/** The payments in pasted messages from banks. Null for a text that the user wrote. */
export function readMessages(text: string, context: CaptureContext): Messages | null {
  const messages =
    text.length >= MIN_LENGTH && /\d/.test(text)
      ? splitMessages(statementsOf(sentencesOf(text)))
      : [];
  if (!messages.some(isFromBank)) {
    return null;
  }
  const entries = new Map<string | undefined, MoneyEntry>();
  const fees: MoneyEntry[] = [];
  let notices = 0;
  for (const message of messages) {
    const movement = movementOf(message, context);
    const entry = movement && entryOf(message, movement, context);
    if (!movement || !entry) {
      notices++;
    } else if (!entries.has(entry.message?.identity)) {
      entries.set(entry.message?.identity, entry);
      fees.push(...feesOf(message, movement, entry, context));
    }
  }
  return { entries: withoutEchoes([...entries.values()]), notices, fees };
}

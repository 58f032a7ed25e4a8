import { MAX_ACCOUNT_DIGITS } from '../../money/accounts';
import { type Part, says } from './sentences';

/** An account or a card that a message names by its last digits. */
export interface NamedAccount {
  digits: string;
  sort: 'card' | 'bank' | null;
  side: 'from' | 'to' | null;
  isYours: boolean;
}

/** "From your Northbank Gold card ending in": how far back an account's description reaches. */
const MAX_LEAD = 7;

function isNoun(part: Part | undefined): boolean {
  return says(part, 'account', 'card', 'creditCard');
}

function digitsAt(parts: Part[], index: number): string | null {
  const { kind, word } = parts[index] as Part;
  const lead = parts[index - (/^[:.(]$/.test(parts[index - 1]?.word ?? '') ? 2 : 1)];
  const isLed =
    isNoun(lead) ||
    (says(lead, 'ending') && (lead?.word.length ?? 0) > 3) ||
    (says(lead, 'ending') && parts.slice(Math.max(0, index - 4), index).some(isNoun));
  const isNumber = kind === 'masked' || (kind === 'number' && isLed && /^\d{3,20}$/.test(word));
  return isNumber ? (/\d+$/.exec(word)?.[0].slice(-MAX_ACCOUNT_DIGITS) ?? null) : null;
}

export function accountsIn(parts: Part[]): NamedAccount[] {
  return parts.flatMap((_, index) => {
    const digits = digitsAt(parts, index);
    if (!digits) {
      return [];
    }
    const near = parts.slice(Math.max(0, index - MAX_LEAD), index);
    const lead = near.slice(
      near.findLastIndex(({ kind }) => kind !== 'word' && kind !== 'sign') + 1,
    );
    const way = lead.findLast((part) => says(part, 'from', 'to') && part.word !== 'by');
    const noun = lead.findLast(isNoun);
    const isBanks = says(noun, 'account') || /deb|^(dc|tdd?)$/.test(noun?.word ?? '');
    return {
      digits,
      sort: says(noun, 'creditCard') ? 'card' : isBanks ? 'bank' : null,
      side: way ? (says(way, 'from') ? 'from' : 'to') : null,
      isYours: lead.some((part) => says(part, 'yours')),
    };
  });
}

/** The reader's own account: not the one that money went to, nor the one that it came from. */
export function ownAccount(accounts: NamedAccount[], isOut: boolean): NamedAccount | undefined {
  const near = accounts.filter(({ side }) => side !== (isOut ? 'to' : 'from'));
  return near[0] ?? accounts.find(({ isYours }) => isYours);
}

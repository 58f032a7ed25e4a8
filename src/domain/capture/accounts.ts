import { type Clause, is, overlaps, type Span } from './clause';
import type { CaptureContext } from './entries';
import { SENSES } from './lexicon';
import { isOneSlipApart } from './spelling';
import { wordsOf } from './tokens';

export interface AccountMention extends Span {
  id: string;
  side: 'from' | 'to' | null;
  /** "In the bank" and "con la Visa" name an account; "visa fee" does not. */
  isLed: boolean;
}

/** The account that a plain word such as "cash" or "tarjeta" stands for. */
export function accountOfKind({ accounts }: CaptureContext, kind: string): string | null {
  const named = accounts.find(({ name }) =>
    wordsOf(name).some((word) =>
      SENSES.at([word], 0).some(
        ({ value }) => value.role === 'accountName' && value.value === kind,
      ),
    ),
  );
  return (named ?? accounts.find((account) => account.kind === kind))?.id ?? null;
}

function accountAt(clause: Clause, start: number, names: string[][]): [string, number] | null {
  const { line, context } = clause;
  const lengths = names.map((name) => {
    const said = name.findIndex((word, offset) => {
      const heard = line.word(start + offset);
      return word !== heard && !(word.length > 5 && isOneSlipApart(word, heard, false));
    });
    // The first word is enough for "Chase Sapphire", unless it is a word like "my" or "cuenta".
    const isTelling = line.senses[start]?.length === 0 && line.word(start).length > 2;
    return said < 0 ? name.length + 0.5 : said * Number(isTelling);
  });
  const longest = Math.max(0, ...lengths);
  const alias = line.find('account', start);
  const named = longest >= 1 ? context.accounts[lengths.indexOf(longest)]?.id : undefined;
  const id = named ?? (alias && accountOfKind(context, alias.value));
  return id ? [id, Math.max(start + Math.floor(longest), alias?.end ?? 0)] : null;
}

/** The card that is paid off in "paid my Visa 300", as opposed to "paid 300 with my Visa". */
export function paidCard(clause: Clause, mentions: AccountMention[]): AccountMention | undefined {
  const { context, line } = clause;
  const isOwed = (id: string): boolean =>
    id === accountOfKind(context, 'card') ||
    context.accounts.some((account) => account.id === id && /card|debt/.test(account.kind ?? ''));
  const isAll = clause.content.every(
    (unit) =>
      is(unit, 'spent', 'light', 'outlay') ||
      /^(bill|balance|cleared)$/.test(line.word(unit.start)) ||
      mentions.some((named) => overlaps(named, unit)),
  );
  const isPaying = clause.units.some((unit) =>
    /^(pa[iyg]|abon|repa|cleared)/.test(line.word(unit.end - 1)),
  );
  const isMeans = ({ start }: Span): boolean =>
    /^(with|on|by|using|via|from|con|en|desde|por)$/.test(line.word(start));
  return isAll && isPaying
    ? mentions.find(
        (named) =>
          isOwed(named.id) &&
          (clause.has('outlay')
            ? !/^(with|con)$/.test(line.word(named.start))
            : named.isLed && !isMeans(named)),
      )
    : undefined;
}

export function findAccounts(clause: Clause): AccountMention[] {
  const names = clause.context.accounts.map(({ name }) => wordsOf(name));
  const mentions: AccountMention[] = [];
  clause.units.forEach((unit, position) => {
    const found = unit.kind === 'words' ? accountAt(clause, unit.start, names) : null;
    const isInThing = clause.categories.some(
      ({ start, end }) => end - start > 1 && start <= unit.start && unit.start < end,
    );
    if (!found || isInThing) {
      return;
    }
    const [id, nameEnd] = found;
    const end = clause.line.skip('accountNoun', nameEnd);
    const last = mentions.at(-1);
    if (last && unit.start <= last.end) {
      // In "tarjeta Visa" the name says which card.
      const isName = unit.start === last.end && !is(unit, 'account');
      Object.assign(last, { end: Math.max(end, last.end) }, isName && { id });
      return;
    }
    let first = position;
    while (first > position - 4 && is(clause.units[first - 1], 'small', 'accountNoun', 'from')) {
      first--;
    }
    const lead = clause.units
      .slice(first, position)
      .filter((word) => is(word, 'from', 'to'))
      .at(-1);
    const side = lead && (is(lead, 'from') ? 'from' : 'to');
    const start = clause.units[first]?.start ?? unit.start;
    mentions.push({ id, start, end, side: side ?? null, isLed: first < position });
  });
  return mentions;
}

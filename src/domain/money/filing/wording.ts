import { payeeKey } from './payees';

interface Told {
  note: string | null;
  payee: string | undefined;
  isFromBank: boolean;
}

/** Capitals and references are a bank's way of writing, and nobody's remark. */
const BANK_TEXT = /^[^a-z]*$|\d{3}|[A-Z]{4}/;
const REMARK = / · |\bconcepto:? /i;

/** What a list calls a transaction, and what it adds: the user's own words lead, and else its payee. */
export function rowHeading({ note, payee, isFromBank }: Told): {
  title: string | null;
  aside: string | null;
} {
  if (!payee || !note) {
    return { title: note ?? payee ?? null, aside: null };
  }
  const namesPayee = (text: string): boolean => payeeKey(text).includes(payeeKey(payee));
  const [first = '', ...rest] = note.split(REMARK);
  if (!isFromBank || !(namesPayee(note) || BANK_TEXT.test(first))) {
    return { title: note, aside: namesPayee(note) ? null : payee };
  }
  const remarks = rest.filter((piece) => !namesPayee(piece) && !/\d{3}/.test(piece));
  return { title: payee, aside: remarks.join(' · ') || null };
}

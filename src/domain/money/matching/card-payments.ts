import { fold } from '../../text';

export interface NamedCard {
  id: string;
  name: string;
}

const wordSet = (words: string): Set<string> => new Set(words.split(/\s+/));

const PAYS = /\b(e?payments?|py?mt|autopay|epay|pago|abono|liquidaci[oó]n|recibo|pagamento)\b/i;
const CREDIT = wordSet('cc credit creditcard tdc credito');
const CARD = new Set([...CREDIT, ...wordSet('card cards crd tarjeta tarj cartao')]);
const NETWORKS = wordSet('visa mastercard amex');
const FILLER = wordSet(
  `to for of the my your ending in with ref id ppd ach web online mobile internet bill auto automatic
  dd direct debit e transfer bank acct account a de del la su mi en linea movil app por terminacion
  spei transferencia domiciliado minimo total xx xxxx`,
);
/** A purchase made with a card is worded much like the payment of one. */
const PURCHASE =
  /^(debit )?card payment to|\b(pos|purchase|compra|con (tarjeta|tarj))\b|^visa debit/;

const wordsOf = (text: string): string[] => fold(text).match(/\p{L}+/gu) ?? [];

export function saysPayment(note: string | null): boolean {
  return PAYS.test(note ?? '');
}

/**
 * The card that a row of another account pays, such as "PAYMENT TO VISA GOLD". `isFiled` says that
 * its words also suit a shop, whose own card must then be called one.
 */
export function cardPaidBy(
  note: string | null,
  cards: NamedCard[],
  isFiled: boolean,
): NamedCard | undefined {
  const words = cards.length > 0 && PAYS.test(note ?? '') ? wordsOf(note ?? '') : [];
  if (words.length === 0 || PURCHASE.test(words.join(' '))) {
    return undefined;
  }
  const telling = words.filter((word) => !PAYS.test(word) && !FILLER.has(word));
  const saysCard = telling.some((word) => CARD.has(word) || NETWORKS.has(word));
  const names = telling.filter((word) => !CARD.has(word));
  const fitting = (wanted: string[]): NamedCard[] =>
    cards.filter(({ name }) => wanted.every((word) => wordsOf(name).includes(word)));
  // A card's name need not give its network.
  const named = fitting(names);
  const found = named.length > 0 ? named : fitting(names.filter((word) => !NETWORKS.has(word)));
  const isNamed = names.length > 0 && named.length > 0;
  const isMeant = isNamed ? saysCard || !isFiled : telling.some((word) => CREDIT.has(word));
  return isMeant && found.length === 1 ? found[0] : undefined;
}

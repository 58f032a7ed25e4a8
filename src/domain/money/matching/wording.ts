import { fold } from '../../text';

/** Words that say nothing of who was paid: grammar, the verbs of paying, months and banks' codes. */
const EMPTY_WORDS = new Set(
  `the and for from with this that our paid pay paying payment bought buy got spent bill monthly month new
  los las del con por para una unos que mis este pague pago pagar pagado compre compra gaste recibo factura mes mensual mensualidad
  jan january feb february mar march apr april may jun june jul july aug august sep sept september oct october nov november dec december
  enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre
  pos card debit credit purchase ach ppd web direct recurring online checkcard contactless visa mastercard ref pmt
  tarjeta tarj debito credito cargo abono domiciliacion domiciliado aut suc rfc
  www com inc llc ltd corp sapi tst paypal clip zettle sumup merpago mercadopago`.split(/\s+/),
);

const TRANSFER_WORDS =
  /transf|\b(tfr|xfer|trf|spei|tef|pix|vir(ement)?)\b|traspas|[uü]e?berweisung|umbuchung|top-?up|savings|ahorro|thank ?you|autopay|payment received|su pago|pago (de )?(tarjeta|recibido)|pagamento recebido/i;
const MOVING_WORDS =
  /\b(atm|withdrawal|cash|cajero|retiro|reintegro|efectivo|deposit|dep[oó]sito|card (payment|pmt)|tdc)\b/i;

const LOAN_WORDS = /loan|lending|mortgage|\bmtge?\b|financ|pr[eé]stamo|hipotec|amortiza/i;

/** These say how the money went, and stand before the name of whom it went to. */
const RAILS =
  /^(transf.*|spei|enviad.|recibid.|sent|received|zelle|venmo|bizum|pix|sepa|faster|standing|order)$/;
const PAYEE_LENGTH = 6;

/** Banks cut names short and run them together, so a word this long may be part of another. */
const MIN_PART_LENGTH = 4;

/** The words of a note that can tell one payee from another. */
export function tellingWords(note: string | null): string[] {
  return fold(note ?? '')
    .replace(/['’]/g, '')
    .split(/[^a-z\u00df-\u1fff\u3040-\ud7ff]+/)
    .filter((word) => word.length > 2 && !EMPTY_WORDS.has(word));
}

function areAlike(first: string, second: string): boolean {
  const [short, long] = first.length < second.length ? [first, second] : [second, first];
  if (short.length < MIN_PART_LENGTH) {
    return short === long;
  }
  return short.length > MIN_PART_LENGTH ? long.includes(short) : long.startsWith(short);
}

export function shareWord(first: string[], second: string[]): boolean {
  return first.some((word) => second.some((other) => areAlike(word, other)));
}

/** Whether there are words, and `whole` has every one of them. */
export function allWithin(words: string[], whole: string[]): boolean {
  return words.length > 0 && words.every((word) => shareWord([word], whole));
}

/** On a statement the payee comes first, and the rest is an address or a reference. */
export function payeeOf(bankWords: string[]): string {
  return bankWords.find((word) => !RAILS.test(word))?.slice(0, PAYEE_LENGTH) ?? '';
}

export function saysTransfer(note: string | null): boolean {
  return TRANSFER_WORDS.test(note ?? '');
}

export function saysLoan(note: string | null): boolean {
  return LOAN_WORDS.test(note ?? '');
}

export function saysSentToPerson(note: string | null): boolean {
  return tellingWords(note).some((word) => RAILS.test(word));
}

/** A transfer, a withdrawal, a deposit or the payment of a card. */
export function saysMoneyMoved(note: string | null): boolean {
  return saysTransfer(note) || MOVING_WORDS.test(note ?? '');
}

import { plainWords } from '../words';

/**
 * What banks call their columns, in plain words. A heading takes the first role that fits it, and
 * within a role an earlier pattern is preferred.
 */
const PATTERNS = {
  fee: [/^(fee|source fee amount|comision|frais|geb\w*hr|taxa)$/],
  impact: [/^(balance impact|repercusiones en el saldo|auswirkung auf guthaben)$/],
  ignored: [
    /\b(original|foreign|local|fremd\w*|ursprung\w*|origen|extranjera|exchange|rate|wechselkurs|cuotas?|limite?|iva|vat|tax|tip|fee|comision)\b|^(?!.*after fees).*\bfees\b/,
    /\b(number|no|nr|nro|num|numero|iban|bic|glaubiger|mandats?\w*|card|tarjeta|member|phone)\b|#/,
  ],
  direction: [
    /^(debit (or )?credit|credit (or )?debit|dr cr|cr dr|d c|c d|soll haben|s h|af bij|cargo abono|debito credito|debe haber|ingreso gasto)\b/,
    /\b(type|tipo|typ|umsatztyp|direction|indicator|naturaleza|signo|sign)\b/,
  ],
  date: [
    /^(trans\w* date|date of transaction|purchase date|started date|fecha (de )?(la )?(oper\w*|trans\w*|compra|movimiento)|f oper\w*|data operacji|date (d |de l )?operation|belegdatum)/,
    /^(date|fecha|datum|data|dato|dia|day|created( at| on)?|timestamp|datetime|buchung(stag|sdatum)?)$/,
    /^(?!.*(valor|value|valuta|valeur|due|vencimiento)).*(\bdate\b|\bfecha\b|datum\b|^data\b|\bdato\b|^f (contable|ejecucion)|^posted$)/,
    /^(f valor|valuta|wertstellung)$|\b(date|fecha|data)\b|datum\b/,
  ],
  balance: [/\b(balance|bal|saldos?|solde|kontostand|disponible)\b/],
  currency: [/^(\w+ )?(currency|ccy|divisa|moneda|moeda|w\w*hrung|devise|waluta)( code)?$/],
  category: [/^(sub ?categor(y|ia)|(category|categoria|kategorie|kategoria|categorie)( name)?)$/],
  moneyOut: [
    /\b(debits?|debitos?|debet|withdrawals?|outflows?|(paid|money|amount) out|spent|charges?|expenses?|cargos?|retiros?|egresos?|gastos?|giros?|salidas?|debe|soll|ausgang|ausgaben?|belastung|uscite|addebiti)\b|^out$/,
  ],
  moneyIn: [
    /\b(credits?|creditos?|deposits?|inflows?|(paid|money|amount) in|received|income|abonos?|depositos?|ingresos?|consignaciones|entradas?|haber|haben|eingang|einnahmen?|gutschrift|lodgements?|entrate|accrediti)\b|^in$/,
  ],
  amount: [
    /^(net|neto|billing amount|billed amount|source amount)\b/,
    /^(transaction )?(amount|importe|monto|betrag|umsatz|montant|importo|bedrag|kwota|belopp|valor|value|cantidad)( in| en)?( \w{3})?$/,
    /\b(amount|amt|importe|monto|betrag|montant|importo|bedrag|kwota|valor|gross|sum|total|pesos)\b/,
  ],
  status: [/^(status|state|estado|situacion|info)$/],
  account: [/^((from |source )?accounts?( name)?|wallet|cuenta|cartera|billetera)$/],
  id: [/^(id|transaction id|fitid)$/],
  payer: [/^zahlungspflichtige r$/],
  payee: [
    /^(payee|merchant|name|counter ?party|partner name|target name|comercio|establecimiento|beneficiario|naam)\b|empf\w* ?nger|beg\w* ?nstigter|auftraggeber(?!konto)|zahlungspflichtige|zahlungsbeteiligter/,
  ],
  description: [
    /\b(description|descripci\w*|descricao|descrizione|concepto|narrative|narration|particulars|verwendungszweck|vwz1|libelle|omschrijving|opis|beschreibung|glosa)\b/,
    /\b(details?|detalle|movimiento|transactions?|buchungstext|text|historico|label|title|lancamento)\b/,
  ],
  memo: [/^(memo|notes?|notas?|observaciones|comentarios?|comments?|payment reference)\b/],
} satisfies Record<string, RegExp[]>;

export type Role = keyof typeof PATTERNS;
/** The columns that may have each role, the likeliest first. */
export type Roles = Partial<Record<Role, { column: number; rank: number }[]>>;

const MAX_HEADING_LENGTH = 60;

export function rolesOf(cells: string[]): Roles {
  const roles: Roles = {};
  cells.forEach((cell, column) => {
    const words = plainWords(cell.slice(0, MAX_HEADING_LENGTH));
    for (const [role, patterns] of Object.entries(PATTERNS) as [Role, RegExp[]][]) {
      const rank = patterns.findIndex((pattern) => pattern.test(words));
      if (rank >= 0) {
        roles[role] = [...(roles[role] ?? []), { column, rank }].sort((a, b) => a.rank - b.rank);
        return;
      }
    }
  });
  return roles;
}

const MONEY_OUT =
  /^(nota )?(debit|debito|debet|d|dr|db|dbit|s|soll|af|out|cargo|gasto|egreso|retiro|debe|expenses?|exp|transfer out|outgoing transfer|withdrawal|ausgang|salida|saida)$/;
const MONEY_IN =
  /^(nota )?(credit|credito|c|cr|crdt|h|haben|bij|in|abono|ingreso|deposito|haber|income|transfer in|incoming transfer|deposit|eingang|entrada)$/;

/** What a cell such as "debit" or "CR" says of its amount. 0 if empty, null for anything else. */
export function directionIn(cell: string): -1 | 0 | 1 | null {
  const words = plainWords(cell);
  if (cell === '-' || MONEY_OUT.test(words)) {
    return -1;
  }
  if (cell === '+' || MONEY_IN.test(words)) {
    return 1;
  }
  return cell === '' ? 0 : null;
}

export const PENDING = /^(pending|pendiente|(umsatz )?vorgemerkt|retenido|en proceso|processing)/i;
export const NOT_BOOKED =
  /^(declined|reverted|failed|denied|cancel|rechazad|anulad|denegad|revertid|fallid|recusad|annul|refus|abgelehnt|storniert)/i;
export const SUMMARY =
  /^((opening|closing|beginning|ending|previous) balance|balance (brought|carried|b\/f|c\/f)|daily balance|saldo (inicial|final|anterior|d(o|el) d[ií]a)|s ?a ?l ?d ?o$|(ancien|nouveau) solde|(anfangs|end)saldo|(sub)?total(es|s)?:?$)/i;
/** How a card's statement words what comes back to it: the holder's own payment, or a refund. */
export const CARD_CREDIT =
  /thank ?you|payment received|autopay|su pago|pago recibido|pagamento recebido|gracias|\bmerci\b|refund|\breturn\b|cash ?back reward|statement credit|reembolso|devoluci|estorno/i;

import { type Currency, isCurrency } from '../money/currency';
import { findCategories } from './categories';
import type { CaptureContext } from './entries';
import type { Line } from './line';
import { readCount, readNumber } from './numbers';
import { type Found, Phrases, phrasesOf } from './phrases';
import {
  CURRENCY_NAMES,
  type CurrencyName,
  PLAIN_CODES,
  REGION_CURRENCIES,
} from './words/currencies';

export interface Amount {
  value: number;
  /** The digits as written, when they are the whole amount. */
  digits: string | null;
  currency: CurrencyName | null;
  /** What it counts, if it is no sum of money. */
  measure: string | null;
  /** It was said as so many payments of so much, and `value` is their sum. */
  instalments?: number;
}

const NAMES = new Phrases<CurrencyName>();
for (const [list, name] of CURRENCY_NAMES) {
  phrasesOf(list).forEach((words) => NAMES.add(words, name));
}
const CODES = new Set(phrasesOf(PLAIN_CODES).flat());

export function readCurrency(line: Line, index: number): Found<CurrencyName> | null {
  const word = line.word(index);
  const code = word.toUpperCase();
  const isLocal = REGION_CURRENCIES[line.setting.region ?? ''] === code;
  const isCode = CODES.has(word) || isLocal || line.tokens[index]?.text === code;
  if (word.length === 3 && isCode && isCurrency(code)) {
    return { value: { codes: [code] }, end: index + (line.word(index + 1) === '$' ? 2 : 1) };
  }
  const found = NAMES.at(line.words, index)[0] ?? null;
  // "A$5" is Australian, where "a $5 coffee" is not.
  if (word === 'a' && line.word(index + 1) === '$' && !line.tokens[index + 1]?.glued) {
    return null;
  }
  // The "p" of "p2" is a priority, not pence.
  if (word === 'p' && line.tokens[index + 1]?.glued && /^\d/.test(line.word(index + 1))) {
    return null;
  }
  // A luca is a thousand pesos, but in Peru it is one sol.
  if (found?.value.worth === 1000 && line.setting.region === 'PE') {
    return { value: { codes: [] }, end: found.end };
  }
  return found;
}

/** The cents after a whole amount: "twelve fifty", "3 euros con 99", "and five cents". */
function readCents(line: Line, index: number, named: boolean): Found<number> | null {
  const joined = line.skip('withCents', index);
  const oh = line.findNumber('number', joined)?.value === 0;
  const cents = readNumber(line, oh ? joined + 1 : joined);
  if (!cents || !Number.isInteger(cents.value) || cents.value > 99) {
    return null;
  }
  const unit = readCurrency(line, cents.end);
  if (unit?.value.worth === 0.01) {
    return { value: cents.value, end: unit.end };
  }
  const isAnd = line.find('numberAnd', index) !== null;
  const startsSomethingElse =
    (unit && named) ||
    line.find('measure', cents.end) ||
    line.find('minutes', cents.end) ||
    line.find('month', line.skip('dateGlue', cents.end));
  const looksLikeCents = oh || cents.value >= 10 || cents.digits?.length === 2 || joined > index;
  const isNoun = cents.value < 10 && /^[a-z]+s$/.test(line.word(cents.end)) && !unit;
  return startsSomethingElse || !looksLikeCents || isNoun || (isAnd && !named) ? null : cents;
}

/** "Dos quinientos" is 2,500 wherever prices run to thousands, and "3 lucas 500" is 3,500. */
function readHundreds(line: Line, index: number): Found<number> | null {
  const hundreds = readNumber(line, index);
  return hundreds && hundreds.value >= 100 && hundreds.value < 1000 ? hundreds : null;
}

/** Where pesos run to millions, "un millón doscientos" leaves out its "mil". */
function withThousandsUnsaid(line: Line, value: number, digits: string | null): number {
  const rest = value % 1e6;
  const isClipped = !digits && value > 1e6 && rest >= 100 && rest < 1000 && rest % 10 === 0;
  return isClipped && /^(AR|CL|CO|PY)$/.test(line.setting.region ?? '')
    ? value + rest * 999
    : value;
}

const MAX_PARTY = 12;

/** The 2 of "dinner for 2 85". After "bought it for" the same figures are 2.85. */
function isParty(line: Line, index: number): boolean {
  const lead = line.word(index - 1);
  if ((lead !== 'for' && lead !== 'para') || !/^\d+$/.test(line.word(index))) {
    return false;
  }
  const isPriceNext =
    /^\d/.test(line.word(index + 1)) ||
    (readCurrency(line, index + 1)?.end === index + 2 && /^\d/.test(line.word(index + 2)));
  const isPriceLead =
    lead === 'for' &&
    (['purchased', 'bought', 'got', 'earned'] as const).some((role) => line.mentions(role));
  const isSpaced = !line.tokens[index + 1]?.glued;
  return (
    Number(line.word(index)) <= MAX_PARTY &&
    isPriceNext &&
    isSpaced &&
    !isPriceLead &&
    !line.mentions('exercise')
  );
}

/** "100 y 20 euros": a recogniser's way to write "ciento veinte", as one currency closes both figures. */
function readSplitHundreds(line: Line, index: number): Found<Amount> | null {
  const isSplit =
    /^[1-9]00$/.test(line.word(index)) &&
    line.find('numberAnd', index + 1) &&
    /^\d\d?$/.test(line.word(index + 2));
  const name = isSplit ? readCurrency(line, index + 3) : null;
  // In "taxi 100 y 20 euros de pan" each figure has its own thing.
  const isOwnPurchase =
    name &&
    /^(de|en|on|for|of)$/.test(line.word(name.end)) &&
    findCategories(line.words.slice(0, index), line.language).length > 0;
  if (!name || name.value.worth || isOwnPurchase) {
    return null;
  }
  const value = Number(line.word(index)) + Number(line.word(index + 2));
  return { value: { value, digits: null, currency: name.value, measure: null }, end: name.end };
}

/** "3 billetes de 20". */
function readBanknotes(line: Line, index: number): Found<Amount> | null {
  const count = readNumber(line, index);
  const isNotes =
    count &&
    /^(billetes|monedas|bills|notes) (de|of)$/.test(
      `${line.word(count.end)} ${line.word(count.end + 1)}`,
    );
  const each = isNotes && readFigure(line, count.end + 2);
  // A "billete de 35" is a ticket.
  return each && /^[125]0*$/.test(String(each.value.value)) && !each.value.measure
    ? {
        value: { ...each.value, value: count.value * each.value.value, digits: null },
        end: each.end,
      }
    : null;
}

/** The last figure of "4, no wait, 5". */
function withSecondThoughts(line: Line, first: Found<Amount>): Found<Amount> {
  const skipComma = (index: number): number => index + Number(line.word(index) === ',');
  const cue = line.find('rather', skipComma(first.end));
  // "30, no 40" may deny the 40, which "30, no, 40" does not.
  const isDenial = cue && line.word(cue.end - 1) === 'no' && line.word(cue.end) !== ',';
  const second = cue && !isDenial && readFigure(line, skipComma(cue.end));
  return second && second.value.measure === first.value.measure
    ? {
        ...second,
        value: { ...second.value, currency: second.value.currency ?? first.value.currency },
      }
    : first;
}

export function readAmount(line: Line, index: number): Found<Amount> | null {
  const first =
    readSplitHundreds(line, index) ?? readBanknotes(line, index) ?? readFigure(line, index);
  return first && withSecondThoughts(line, first);
}

function readFigure(line: Line, index: number): Found<Amount> | null {
  if (isParty(line, index)) {
    const value = Number(line.word(index));
    return { value: { value, digits: null, currency: null, measure: 'other' }, end: index + 1 };
  }
  const opening = readCurrency(line, index);
  const size = opening?.value.worth ?? 1;
  // "Tenner" and "luca y media" need no number, but a bare "Lucas" is a person.
  const worthsAlone = opening && size > 1 && (size <= 10 || line.find('andFraction', opening.end));
  const written = opening ? line.slice(index, opening.end) : '';
  const isSign = size === 1 && (/[^a-zó ]/i.test(written) || isCurrency(written.toUpperCase()));
  const prefix = isSign ? opening : null;
  const start = prefix?.end ?? index;
  const number = readNumber(line, start);
  const count = worthsAlone ? { value: 1, end: index } : (number ?? readCount(line, start));
  if (!count) {
    return null;
  }
  let { value, end } = count;
  // "$5m" and "1.5M" are millions, where a bare "5m" is metres.
  const isCapital = line.tokens[end]?.text === 'M' && value < 1000 && !line.mentions('sport');
  const isGlued = line.word(end) === 'm' && line.tokens[end]?.glued === true;
  const isMillions = isCapital || (isGlued && (prefix ?? readCurrency(line, end + 1)) !== null);
  if (isMillions) {
    const name = readCurrency(line, /^(de|of)$/.test(line.word(end + 1)) ? end + 2 : end + 1);
    const currency = (name ?? prefix)?.value ?? null;
    return {
      value: { value: value * 1e6, digits: null, currency, measure: null },
      end: name?.end ?? end + 1,
    };
  }
  // In "paid 20 day before yesterday" no days are counted.
  const measure = prefix || line.find('day', end) ? null : line.find('measure', end);
  if (measure) {
    return {
      value: { value, digits: null, currency: null, measure: measure.value },
      end: measure.end,
    };
  }
  const linked = value >= 1000 && /^(de|of)$/.test(line.word(end));
  let suffix = readCurrency(line, linked ? end + 1 : end);
  // In "2 $5 coffees" the sign belongs to the number that it touches.
  if (suffix && line.tokens[suffix.end]?.glued && !line.tokens[end]?.glued) {
    suffix = readNumber(line, suffix.end) ? null : suffix;
  }
  const isBareArticle = !number && !suffix;
  if (isBareArticle && !(line.language === 'es' && line.word(end) === 'en')) {
    return null;
  }
  const worth = suffix?.value.worth ?? 1;
  end = suffix?.end ?? end;
  const part = suffix && line.findNumber('andFraction', end);
  const spelled = !number?.digits && line.language === 'es';
  const hundreds =
    (worth === 1000 || (spelled && !suffix && value < 100)) && readHundreds(line, end);
  const whole = Number.isInteger(value) && !/[.,]\d\d?$/.test(number?.digits ?? '');
  const cents =
    whole &&
    worth === 1 &&
    // "Pullups 12 10" are two sets.
    (suffix !== null || prefix !== null || !line.mentions('exercise')) &&
    // "Dinner for two 37" changes from words to digits, which one amount does not.
    (suffix !== null || Boolean(number?.digits) || !/^\d/.test(line.word(end))) &&
    readCents(line, end, suffix !== null || (spelled && line.find('spent', index - 1) !== null));
  const rest = part || hundreds || cents || null;
  if (part) {
    value = (value + part.value) * worth;
  } else if (hundreds) {
    value = value * 1000 + hundreds.value;
  } else {
    value =
      withThousandsUnsaid(line, value, number?.digits ?? null) * worth +
      (cents ? cents.value / 100 : 0);
  }
  end = rest?.end ?? end;
  const closing = !suffix || suffix.value.codes.length === 0 ? readCurrency(line, end) : null;
  const last = closing && !closing.value.worth ? closing : null;
  const digits = rest || worth !== 1 ? null : (number?.digits ?? null);
  const currency = (last ?? suffix ?? prefix)?.value ?? null;
  return { value: { value, digits, currency, measure: null }, end: last?.end ?? end };
}

/** Null when the name fits several currencies and nothing chooses among them. */
export function currencyOf(
  { currency }: Pick<Amount, 'currency'>,
  context: CaptureContext,
): Currency | null {
  if (!currency || currency.codes.length === 0) {
    return context.baseCurrency;
  }
  const { codes, otherwise } = currency;
  const near = [context.baseCurrency, REGION_CURRENCIES[context.region ?? '']];
  const only = codes.length === 1 ? codes[0] : undefined;
  return only ?? near.find((code) => code && codes.includes(code)) ?? otherwise ?? null;
}

/** The amount as it would be typed in an amount field. */
export function amountText({ value, digits }: Amount, context: CaptureContext): string {
  const decimals = Math.round(value * 1000) % 10 === 0 ? 2 : 3;
  const text = value.toFixed(decimals).replace(/\.00$/, '');
  return digits ?? text.replace('.', context.marks.decimal);
}

import type { Currency } from '../../money/currency';
import type { PhraseList } from '../phrases';

export interface CurrencyName {
  /** With several, the base currency decides, then the region's, then `otherwise`. */
  codes: Currency[];
  otherwise?: Currency;
  /** What one of them is worth, where that is not one unit: a cent, a tenner, a luca. */
  worth?: number;
}

const DOLLARS = ['USD', 'CAD', 'AUD', 'NZD', 'SGD', 'HKD', 'TWD', 'JMD', 'TTD', 'BZD', 'BSD'];
const PESOS = ['MXN', 'ARS', 'COP', 'CLP', 'UYU', 'DOP', 'CUP', 'PHP'];

/** Codes that are also words ("all", "try", "pen", "cup") count only in capitals. */
export const PLAIN_CODES: PhraseList = `usd, eur, gbp, mxn, ars, clp, cad, aud, nzd, chf, jpy, cny,
  inr, brl, uyu, sek, nok, dkk, pln, czk, huf, krw, hkd, sgd, zar, thb, aed, idr, vnd, crc, gtq, cop`;

// prettier-ignore
export const REGION_CURRENCIES: Record<string, Currency> = {
  US: 'USD', CA: 'CAD', AU: 'AUD', NZ: 'NZD', SG: 'SGD', HK: 'HKD', TW: 'TWD', MX: 'MXN',
  AR: 'ARS', CO: 'COP', CL: 'CLP', UY: 'UYU', DO: 'DOP', CU: 'CUP', PH: 'PHP', PE: 'PEN',
  SE: 'SEK', NO: 'NOK', DK: 'DKK', CZ: 'CZK', IS: 'ISK', EG: 'EGP', PK: 'PKR', CN: 'CNY',
};

const DOLLAR = '(dollar|dollars|dolar|dolares)';

// prettier-ignore
const SINGLE: Record<Currency, PhraseList> = {
  USD: `(us|american|united states|u . s .) ${DOLLAR}, ${DOLLAR} (americano|estadounidense)(s|),
    us $, u$s, u$d, dls, dlls`,
  CAD: `canadian ${DOLLAR}, canadian, ${DOLLAR} canadiense(s|), (c|ca|can) $`,
  AUD: `(australian|aussie) ${DOLLAR}, ${DOLLAR} australiano(s|), (a|au) $`,
  NZD: `new zealand ${DOLLAR}, ${DOLLAR} neozelandes(es|), nz $`,
  HKD: `hong kong ${DOLLAR}, ${DOLLAR} de hong kong, hk $`,
  SGD: `singapore ${DOLLAR}, ${DOLLAR} de singapur`,
  TWD: `(new|) taiwan ${DOLLAR}, nt $`,
  EUR: '€, euro(s|), eurito(s|), eurazos, eurillos, pavo(s), napos',
  GBP: '£, quid, (british|) pound(s|) sterling, british pound(s|), sterling, libra(s|) esterlina(s|)',
  MXN: 'mexican peso(s|), peso(s|) mexicano(s|), mx $, varo(s|), baro(s|)',
  ARS: 'argentin(e|ian) peso(s|), peso(s|) argentino(s|)',
  COP: 'colombian peso(s|), peso(s|) colombiano(s|), col $',
  CLP: 'chilean peso(s|), peso(s|) chileno(s|)',
  UYU: 'uruguayan peso(s|), peso(s|) uruguayo(s|)',
  DOP: 'dominican peso(s|), peso(s|) dominicano(s|), rd $',
  PHP: 'philippine peso(s|), peso(s|) filipino(s|)',
  PEN: 's/, s/., (nuevos|peruvian|) soles, sol, solcito(s|), soles peruanos',
  JPY: '(japanese|) yen, yenes (japoneses|)',
  CNY: '(chinese|) yuan, yuanes (chinos|), rmb, renminbi',
  CHF: 'swiss franc(s|), franco(s|) suizo(s|)',
  BRL: 'r $, reais, (brazilian) real(s|), reales (brasilenos|)',
  INR: '₹, indian rupee(s|), rupias indias',
  KRW: '₩, (south|) korean won, won, wones',
  TRY: '₺, (turkish|) lira(s|), liras turcas',
  RUB: '₽, (russian|) r(o|)uble(s|), rublo(s|)',
  SEK: 'swedish kron(a|or), coronas suecas', NOK: 'norwegian krone(r|), coronas noruegas',
  DKK: 'danish krone(r|), coronas danesas', CZK: 'koruna, coronas checas',
  PLN: '(polish|) zlot(y|ys|ych|is), eslotis', HUF: 'forint(s|os|)', THB: '(thai|) baht(s|)',
  ZAR: 'rand', VND: 'dong', IDR: 'rupiah', MYR: 'ringgit', ILS: 'shekel(s|), sequeles',
  NGN: 'naira', GTQ: 'quetzal(es|)', CRC: '₡, colones', PYG: '₲, guarani(es|)',
  BOB: 'bolivianos', VES: 'bolivares', HNL: 'lempira(s|)', NIO: 'cordobas', PAB: 'balboas',
  EGP: 'egyptian pound(s|), libras egipcias', KWD: 'kuwaiti dinar(s|), dinares kuwaities',
  JOD: 'jordanian dinar(s|), dinares jordanos', SAR: 'saudi riyal(s|), riales saudies',
  MAD: 'moroccan dirham(s|), dirhams marroquies', PKR: 'pakistani rupee(s|)', UAH: 'hryvnia(s|), grivnas',
  RON: 'romanian le(u|i)', KES: 'kenyan shilling(s|)', BDT: 'taka', GHS: 'cedi(s|)',
};

/** An empty list of codes means the base currency. */
export const CURRENCY_NAMES: [PhraseList, CurrencyName][] = [
  ...Object.entries(SINGLE).map(([code, list]): [PhraseList, CurrencyName] => [
    list,
    { codes: [code] },
  ]),
  ['$', { codes: [...DOLLARS, ...PESOS], otherwise: 'USD' }],
  [`${DOLLAR}, buck(s|), dolar(s|itos), dollers, verdes`, { codes: DOLLARS, otherwise: 'USD' }],
  ['peso(s|), pesito(s|)', { codes: PESOS }],
  ['pound(s|), libra(s|)', { codes: ['GBP', 'EGP'], otherwise: 'GBP' }],
  ['¥', { codes: ['JPY', 'CNY'], otherwise: 'JPY' }],
  ['franc(s|), francos', { codes: ['CHF', 'XOF', 'XAF'], otherwise: 'CHF' }],
  ['rupee(s|), rupia(s|)', { codes: ['INR', 'PKR', 'LKR', 'NPR'], otherwise: 'INR' }],
  ['kron(a|e|er|or), coronas, kr', { codes: ['SEK', 'NOK', 'DKK', 'CZK', 'ISK'] }],
  ['dirham(s|)', { codes: ['AED', 'MAD'] }],
  ['dinar(s|es|)', { codes: ['KWD', 'JOD', 'BHD', 'TND', 'DZD', 'RSD', 'IQD'] }],
  ['riyal(s|), riales', { codes: ['SAR', 'QAR', 'OMR'] }],
  ['shilling(s|), chelines', { codes: ['KES', 'TZS', 'UGX'] }],
  ['mangos', { codes: [] }],
  ['cent(s|), ¢, centavo(s|), centimo(s|), cts, ctvs', { codes: [], worth: 0.01 }],
  ['euro cent(s|), centimos de euro', { codes: ['EUR'], worth: 0.01 }],
  ['pence, penny, pennies, penique(s|), p', { codes: ['GBP'], worth: 0.01 }],
  ['fiver(s|)', { codes: ['GBP', 'EUR'], otherwise: 'GBP', worth: 5 }],
  ['tenner(s|)', { codes: ['GBP', 'EUR'], otherwise: 'GBP', worth: 10 }],
  ['gamba', { codes: [], worth: 100 }],
  ['luca(s|), luquita(s|), luka(s|)', { codes: [], worth: 1000 }],
  ['palo(s|)', { codes: [], worth: 1_000_000 }],
];

/** How banks shorten currencies in their messages. People's own lines do not use these. */
// prettier-ignore
export const BANK_SIGNS: [PhraseList, CurrencyName][] = [
  ['rs, re', { codes: ['INR', 'PKR', 'LKR', 'NPR', 'MUR'], otherwise: 'INR' }],
  ['bs', { codes: ['VES', 'BOB'] }],
  ['k', { codes: ['ZMW', 'MWK', 'PGK'] }],
  ['p', { codes: ['PHP', 'BWP'], otherwise: 'PHP' }],
  ['c $', { codes: ['CAD', 'NIO'], otherwise: 'CAD' }],
  ...Object.entries({
    NGN: '₦, n', KES: 'ksh(s|), kes', TZS: 'tsh(s|)', UGX: 'ush(s|)', GHS: '₵, gh (₵|¢), ghc', ETB: 'birr, br',
    ZAR: 'r', EGP: 'le', AED: 'dh(s|)', SAR: 'sr', QAR: 'qr', KWD: 'kd', BHD: 'bd', OMR: 'ro', JOD: 'jd',
    BDT: '৳, tk', NPR: 'nrs', MYR: 'rm', IDR: 'rp', PHP: '₱, php', SGD: 's $', PEN: 's', GTQ: 'q', HNL: 'l, lps',
    MZN: 'mt', PYG: 'gs', MXN: 'mn, m . n',
  }).map(([code, list]): [PhraseList, CurrencyName] => [list, { codes: [code] }]),
];

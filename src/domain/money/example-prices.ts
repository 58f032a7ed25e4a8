import type { Currency } from './currency';

/** About how many units buy what a US dollar does, where that is not near one. */
const CURRENCIES_BY_SCALE: Record<number, string> = {
  2: 'AED BYN FJD GEL ILS MYR PEN PGK PLN QAR RON SAR TMT TND TOP WST XCD',
  5: 'BOB BRL CNY DKK GTQ HKD LYD MAD MOP SBD SVC TJS TTD',
  10: 'BWP CZK ERN GHS LSL MDL MVR MXN NAD NOK SCR SEK STN SZL ZAR ZMW',
  20: 'HNL MRU MUR NIO SLE SRD THB TWD UAH ZWG',
  50: 'AFN ALL BTN CUP CVE DOP EGP GMD INR KGS MKD MZN PHP RSD RUB TRY UYU XPF',
  100: 'BDT DJF DZD ETB GYD HTG ISK JMD JPY KES LRD NPR VUV',
  200: 'AMD HUF KMF KZT LKR PKR YER',
  500: 'AOA CLP CRC KPW SDG SOS VED VES XAF XOF',
  1000: 'ARS IQD KRW MMK MWK NGN RWF',
  2000: 'BIF CDF COP KHR MGA MNT TZS UGX',
  5000: 'GNF PYG SSP',
  10_000: 'IDR SYP UZS',
  20_000: 'LAK VND',
  50_000: 'IRR LBP',
};

const IN_DOLLARS = {
  coffee: 3.5,
  taxi: 12,
  lunch: 20,
  dinner: 30,
  saving: 50,
  balance: 120,
  transfer: 200,
  fee: 300,
  rent: 900,
};

export type ExamplePrice = keyof typeof IN_DOLLARS;

/** Believable round prices in whole units, for the examples that the app shows. */
export function examplePrices(currency: Currency): [ExamplePrice, number][] {
  const [scale = 1] =
    Object.entries(CURRENCIES_BY_SCALE).find(([, codes]) => codes.includes(currency)) ?? [];
  return Object.entries(IN_DOLLARS).map(([name, price]) => [
    name as ExamplePrice,
    price * Number(scale),
  ]);
}

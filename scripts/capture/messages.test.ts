import { expect, test } from 'vitest';

import { MAX_PASTE_LENGTH } from '@/domain/capture/entries';
import { parseLine } from '@/domain/capture/parse-line';

import { parsePhrase } from './phrases';
import { sampleContext } from './sample-setting';

// Every message here is made up, in the style of some country's banks.
// prettier-ignore
const PAYMENTS: [locale: string, text: string, told: string][] = [
  ['en-US', 'Elm Bank: A $9.75 purchase at MAPLE DELI #2 was made on card ending in 5150 on 1/4/27. Text STOP to quit.', 'expense 9.75 USD 01-04 MAPLE DELI #2'],
  ['en-US', 'Payroll deposit of $1,204.10 posted to checking x8812. Available balance: $3,000.55.', 'income 1204.10 USD 01-06 Payroll'],
  ['en-US', 'Will Park sent you $18.00', 'income 18.00 USD 01-06 Will Park'],
  ['en-US', 'Harbour Coffee\n$4.60 with Visa ••5150', 'expense 4.60 USD 01-06 Harbour Coffee'],
  ['en-US', 'A charge of $88.10 at GET FIT exceeded your $50.00 alert limit on card 5150.', 'expense 88.10 USD 01-06 GET FIT'],
  ['en-US', 'Subject: Your $54.20 transaction\n\nHi Jo,\n\nDate\tJan 3, 2027 at 6:02 PM\nMerchant\nGREEN GROCER\nAmount\n$54.20\n\nYou get this email for transactions over $1.00.', 'expense 54.20 USD 01-03 GREEN GROCER'],
  ['en-GB', "£3.15 at Mill Bakery\nYou've spent £14.70 today", 'expense 3.15 GBP 01-06 Mill Bakery'],
  ['en-US', 'INR 1,20,500.00 credited to A/c XX4410 on 02-01-27 by LOTUS LABS. Avl Bal Rs.1,31,020.75CR', 'income 120500.00 INR 01-02 LOTUS LABS'],
  ['en-GB', 'Acct XX441 debited for Rs 95 on 05-Jan-27; CHAI POINT credited. UPI:700512345678. Never share your OTP.', 'expense 95.00 INR 01-05 CHAI POINT'],
  ['en-GB', 'A/c XX4410 debited with Rs.800.00,03-01-2027 13:23:22 at LOTUS MART.', 'expense 800.00 INR 01-03 LOTUS MART'],
  ['en-GB', 'Acct:203****118\nAmt:N7,250.00 DR\nDesc:WEB/OKRA FOODS\nBal:N41,002.10\nDate:04-JAN-2027 13:05', 'expense 7250.00 NGN 01-04 WEB/OKRA FOODS'],
  ['en-GB', 'Card XX3090 was used for KWD 12.750 at PEARL MARKET on 03/01/2027. Avl.Bal KWD 804.125', 'expense 12.750 KWD 01-03 PEARL MARKET'],
  ['en-GB', 'UAB3K7M2QX Confirmed. Ksh1,350.00 sent to AMANI STORES on 2/1/27 at 9:14 AM.New balance is Ksh880.20. Transaction cost, Ksh23.00.', 'expense 1350.00 KES 01-02 AMANI STORES'],
  ['en-GB', 'Payment made for GHS 18.00 to Kente Shop. Fee charged was GHS 0.40. Your new balance is GHS 310.00', 'expense 18.00 GHS 01-06 Kente Shop'],
  ['en-GB', 'Transfer in 900.00 THB A/C x7001 Bal 1,200.00 THB', 'income 900.00 THB 01-06 Transfer in'],
  ['es-PE', 'Realizaste un consumo de S/.64.00 en EL FOGON con tu Tarjeta de Crédito.', 'expense 64.00 PEN 01-06 EL FOGON'],
  ['es-AR', 'Tu pago de $ 7.200 a Aguas del Sur fue acreditado, cuenta *3344', 'expense 7200.00 ARS 01-06 Aguas del Sur'],
  ['es-CO', 'Banco Sur: Pagaste $130,200 a AGUAS DEL VALLE desde tu cuenta *7001 el 04/01/2027', 'expense 130200.00 COP 01-04 AGUAS DEL VALLE'],
  ['es-CL', 'Se ha realizado una compra por $12.990 con Tarjeta de Crédito ****6120 en EL TRIGAL el 05/01/2027 13:04.', 'expense 12990 CLP 01-05 EL TRIGAL'],
  ['es-PE', 'Rosa Quispe te envió un pago por S/ 15', 'income 15.00 PEN 01-06 Rosa Quispe'],
  ['es-ES', 'Hemos cargado en tu cuenta *3344 un recibo de LUZ DEL NORTE por 1.054,30 EUR. Saldo: 210,00 EUR', 'expense 1054.30 EUR 01-06 LUZ DEL NORTE'],
];

const NOTICES = [
  '731904 is your code for a $64.00 purchase at HAT SHOP. Do not share it.',
  'Purchase of AED 310.00 on card XX3090 could not be completed.',
  'Rs 499.00 will be debited from A/c XX4410 on 09-Jan-27 for your subscription.',
  'Did you make a $412.00 purchase at GADGET BARN with card 5150? Reply YES or NO.',
  'Your account ending 8812 has a balance of $48.20.',
  'Your available balance is $48.20 for account ending 8812.',
  'Your £85.00 payment to Oak Water from account ending 8812 is set for 12/01/27.',
  'Use 551203 to authorise the payment of $54.00 at HAT SHOP.',
  "You'll be charged £9.99 on card 5150.",
  'Funds of INR 90,000.00 on card XX3090 are ready.',
  'Your payment of £45.00 to OAK GAS from account ending 8812 was returned.',
  'Statement for card XX3090 sent to your email. Total due Rs 6,000.00.',
  'Shop for Rs 2,999 with your card XX3090 and save.',
  'Clave 8841 para firmar la transferencia de 300,00 EUR desde tu cuenta *3344.',
  'Tu pago para no generar intereses es de $4,320.00, tarjeta *6120.',
  'Llevas gastados 480,00 € este mes con tu tarjeta.',
  'Banco Sur: tienes un cupo preaprobado de $9.000.000. Pídelo hoy.',
  'Tu pago mínimo de $1,150.00 vence el 20/01/27.',
];

function toldBy(text: string, locale = 'en-GB'): string[] {
  return parsePhrase(text, sampleContext(locale)).map((entry) => {
    const { kind, amount, currency, date, note } = entry as Record<string, string>;
    return [kind, amount, currency, date?.slice(5), note].join(' ');
  });
}

test.each(PAYMENTS)('a message gives one payment, and no balance: %s %s', (locale, text, told) => {
  expect(toldBy(text, locale)).toEqual([told]);
});

test.each(NOTICES)('a notice gives nothing, and is not offered as anything: %s', (text) => {
  expect(parseLine(text, sampleContext('en-US'))).toMatchObject({
    entries: [],
    pasted: { notices: 1 },
  });
});

test.each(['\n\n', '\n'])(
  'messages pasted together read as they do alone, with %j between',
  (gap) => {
    const texts = PAYMENTS.flatMap(([, text], index) => [text, NOTICES[index] ?? []].flat());
    const amountsIn = (text: string) => toldBy(text).map((told) => told.split(' ', 2).join());
    expect(amountsIn(texts.join(gap))).toEqual(texts.flatMap(amountsIn));
  },
);

test('an offer that opens a paste does not swallow the payment after it', () => {
  const offer = 'Your card XX3090 limit has been increased to Rs 90,000. Enjoy!';
  expect(
    toldBy(`${offer}\n\nYour A/c XX4410 has a credit of Rs 1,000.00 on 05/01/27.`),
  ).toHaveLength(1);
});

test('a fee is offered as an expense of its own, and is not one unasked', () => {
  const text = 'Ksh1,350.00 sent to AMANI STORES on 2/1/27 at 9:14 AM. Transaction cost, Ksh23.00.';
  const { entries, pasted } = parseLine(text, sampleContext('en-GB'));
  expect(entries).toMatchObject([{ amount: '1350' }]);
  expect(pasted?.fees).toMatchObject([
    { kind: 'expense', amount: '23', currency: 'KES', day: '2027-01-02' },
  ]);
});

test('two coffees are two entries, and one message twice is one', () => {
  const coffee = (time: string) => `Card 5150: $4.60 at HARBOUR COFFEE on Jan 5 at ${time}.`;
  expect(toldBy([coffee('8:01'), coffee('15:20'), coffee('8:01')].join(' '))).toHaveLength(2);
});

test.each([
  'remind me to dispute the $40.00 charge on card 5150',
  'paid 12.50 USD at STARBUCKS yesterday',
  'checking balance is 1520',
  'rent $900.00 due Friday',
])("the user's own line is no message: %s", (text) => {
  expect(parseLine(text, sampleContext('en-US'))).toMatchObject({ pasted: null, entries: [{}] });
});

test('a paste past the limit is refused with the limit', () => {
  const text = `${PAYMENTS[0]?.[1]}\n`.repeat(1000);
  expect(parseLine(text, sampleContext('en-US')).tooLong).toBe(MAX_PASTE_LENGTH);
});

import { describe, expect, test } from 'vitest';

import { parsePhrase } from './phrases';
import { sampleContext } from './sample-setting';

const spent = (amount: string, category?: string, more = {}) => ({
  kind: 'expense',
  amount,
  ...(category && { category }),
  ...more,
});
const earned = (amount: string, category = 'other-income') => ({
  kind: 'income',
  amount,
  category,
});
const moved = (amount: string, account: string, toAccount: string) => ({
  kind: 'transfer',
  amount,
  account,
  toAccount,
});
const ticked = (habit: string, more = {}) => ({ kind: 'habit', habit, ...more });
const task = (title: string, due: string | null = null, more = {}) => ({
  kind: 'task',
  title,
  due,
  ...more,
});
const finished = (title: string) => ({ kind: 'task-done', title });
const trained = (durationMin: number | null, more = {}) => ({
  kind: 'workout',
  durationMin,
  ...more,
});

// prettier-ignore
const PHRASES: Record<string, [string, ...object[]][]> = {
  'en-US': [
    ['um so I just spent like fifteen bucks at chipotle', spent('15.00', 'food')],
    ['bought boots for eighty nine ninety nine', spent('89.99', 'shopping')],
    ['cab home was 23.40 last night', spent('23.40', 'transport', { date: '2027-01-05' })],
    ['3 concert tickets at 12 each', spent('36.00', 'fun')],
    ['2 x bagel 7', spent('7.00', 'food')],
    ['paid a$ 15 for a ferry', spent('15.00', 'transport', { currency: 'AUD' })],
    ['todo pay rent on the 1st of every month', task('pay rent', '2027-02-01', { repeat: { unit: 'month' } })],
    ['paid 18 for parking and remind me to check the oil Saturday', spent('18.00', 'transport', { note: 'parking', date: '2027-01-06' }), task('check the oil', '2027-01-09')],
    ['paid 9 for lunch remind me to finish the essay', spent('9.00', 'food', { note: 'lunch' }), task('finish the essay')],
    ['paid 9 for lunch and remind me tomorrow check the mail', spent('9.00', 'food', { date: '2027-01-06' }), task('check the mail', '2027-01-07')],
    ['took 60 cash out of savings', moved('60.00', 'Savings', 'Cash')],
    ['did a 40 minute boxing workout yesterday', trained(40, { date: '2027-01-05' })],
    ['did a 40 minute workout yesterday', trained(40, { date: '2027-01-05' })],
    ['remind me to call Bo at twenty past 4', task('call Bo', '2027-01-06', { time: '16:20' })],
    ['remind me to call Bo at 10 to 4', task('call Bo', '2027-01-06', { time: '15:50' })],
    ['remind me at 10 to call Bo', task('call Bo', '2027-01-06', { time: '10:00' })],
    ['donated 20 to the shelter', spent('20.00')],
    ['got 20 off my aunt', earned('20.00')],
    ['cleared $90 off the Mastercard from savings', moved('90.00', 'Savings', 'Mastercard')],
    ['managed my flossing on the train', ticked('Floss')],
    ['hotel balance $410', spent('410.00', 'travel')],
    ['add task buy seeds p2 in garden', task('buy seeds', null, { priority: 2, project: 'Garden' })],
    ["remind me in a week's time to chase the plumber", task('chase the plumber', '2027-01-13')],
    ['cofee 4', spent('4.00', 'food')],
    ['went to the movies and spent 30', spent('30.00', 'fun')],
    ['bought milk, eggs and bread for 14.20 with the card', spent('14.20', 'groceries', { account: 'Mastercard' })],
    ['got a 12 dollar sandwich', spent('12.00', 'food')],
    ["paid 60 for last month's electricity", spent('60.00', 'bills', { date: '2027-01-06' })],
    ['hostel 4500 yen on December 30th', spent('4500', 'travel', { currency: 'JPY', date: '2026-12-30' })],
    ['tea 3 pizza 12', spent('3.00'), spent('12.00')],
    ['on Monday I spent 4 on tea and 30 on gas', spent('4.00', 'food', { date: '2027-01-04' }), spent('30.00', 'transport', { date: '2027-01-04' })],
    ['my paycheck came in 2150', earned('2150.00', 'salary')],
    ['got 20 back from Sam', { kind: 'person', person: 'Sam', amount: '20.00' }],
    ['sold my bike for 150', earned('150.00')],
    ['got a refund of 30 from amazon', { refund: true, category: 'shopping' }],
    ['took 200 out of savings', moved('200.00', 'Savings', 'Cash')],
    ['paid my mastercard 300', moved('300.00', 'Checking', 'Mastercard')],
    ['paid 300 with my mastercard', spent('300.00', 'other', { account: 'Mastercard' })],
    ['journaled and flossed', ticked('Journal'), ticked('Floss')],
    ['played the piano for half an hour yesterday', ticked('Practice piano', { date: '2027-01-05' })],
    ['finally renewed my passport', finished('Renew the passport')],
    ['remind me to floss and read', task('floss and read')],
    ['remind me to do laundry tonight at 8', task('do laundry', '2027-01-06', { time: '20:00' })],
    ['todo mow the lawn every saturday #garden p2', task('mow the lawn', '2027-01-09', { project: 'Garden', priority: 2, repeat: { unit: 'week', weekdays: [6] } })],
    ['I need to send 50 to Tom by the 1st', task('send 50 to Tom', '2027-02-01')],
    ['remind me to tell Ana I paid 20', task('tell Ana I paid 20')],
    ['ran 5k in 28 minutes', trained(28, { name: 'Run 5k' })],
    ['bench 3 by 8 at 70 kilos and squats 5x5 225 lbs', trained(null, { exercises: [{ name: 'bench', unit: 'kg' }, { name: 'squats', unit: 'lb' }], sets: [...Array(3).fill('70x8'), ...Array(5).fill('225x5')] })],
    ['spent 9 on a taxi flossed remind me to buy stamps tomorrow', spent('9.00'), ticked('Floss'), task('buy stamps', '2027-01-07')],
    ['pagué 12 por un taxi', spent('12.00', 'transport')],
  ],
  'en-GB': [
    ['fiver on a meal deal', spent('5.00', 'food', { currency: 'GBP' })],
    ['80p for a banana', spent('0.80', 'groceries')],
    ['train to Leeds was four pounds fifty on 3/1', spent('4.50', 'transport', { date: '2027-01-03' })],
    ['did the weekly shop, £64', spent('64.00', 'groceries')],
    ['a dozen roses 25', spent('25.00', 'gifts')],
    ['chicken salad 7', spent('7.00', 'food')],
    ['insurance 41 came out yesterday', spent('41.00', 'bills', { date: '2027-01-05' })],
    ['made a donation of 15', spent('15.00', 'gifts')],
    ['paid a 300 deposit', spent('300.00')],
    ["that's 6 on parking", spent('6.00', 'transport')],
    ['drove to Ikea and spent 48', spent('48.00', 'shopping')],
    ['paid 30 for a cab on Christmas Eve', spent('30.00', 'transport', { date: '2026-12-24' })],
    ['spent 30 on Christmas presents', spent('30.00', 'gifts', { date: '2027-01-06' })],
    ['spent 80 on Black Friday', { date: '2026-11-27' }],
    ['paid 12 two Fridays ago', { date: '2026-12-25' }],
    ['paid 12 Friday before last', { amount: '12.00', date: '2026-12-25' }],
    ['bought tickets for Saturday for 40', spent('40.00', 'fun', { date: '2027-01-06' })],
    ['salary in 2,100', earned('2100.00', 'salary')],
    ['chucked 90 in savings', moved('90.00', 'Checking', 'Savings')],
    ['made a 200 payment on the mastercard', moved('200.00', 'Checking', 'Mastercard')],
    ['read a chapter on the bus', ticked('Read')],
    ['the passport has been renewed', finished('Renew the passport')],
    ['todo cancel the trial end of January', task('cancel the trial', '2027-01-31')],
    ['Garden task rake leaves sun p3', task('rake leaves', '2027-01-10', { project: 'Garden', priority: 3 })],
    ['did a 20 minute circuit', trained(20)],
  ],
  'es-ES': [
    ['en Nochebuena pagué 18 de taxi', spent('18.00', 'transport', { date: '2026-12-24' })],
    ['hice la compra por 52', spent('52.00', 'groceries')],
    ['le pasé 100 a la tarjeta', { kind: 'transfer', account: 'Banco' }],
    ['ya quedó renovado el pasaporte', finished('Renovar el pasaporte')],
    ['recuérdame llamar al gestor cada mes a las 5 p2', { title: 'llamar al gestor', time: '17:00', priority: 2 }],
    ['añade al proyecto mudanza la tarea pedir cajas', task('pedir cajas', null, { project: 'Mudanza' })],
    ['pues nada que me he dejado 30 pavos en la cena', spent('30.00', 'food', { currency: 'EUR' })],
    ['café con leche uno ochenta', spent('1.80', 'food')],
    ["3'50 el bocata", spent('3.50', 'food')],
    ['la compra 45 anteayer', spent('45.00', 'groceries', { date: '2027-01-04' })],
    ['me ha llegado el recibo del gas 48 euros', spent('48.00', 'bills')],
    ['me han ingresado la nómina 1.650', earned('1650.00', 'salary')],
    ['saqué 100 del cajero', moved('100.00', 'Banco', 'Efectivo')],
    ['hoy sí toqué el piano y lei', ticked('Practicar piano'), ticked('Leer')],
    ['ya he devuelto el taladro', finished('Devolver el taladro')],
    ['mañana por la mañana tengo que ir al médico a las nueve y media', task('ir al médico', '2027-01-07', { time: '09:30' })],
    ['nueva tarea pedir cajas en el proyecto mudanza urgente', task('pedir cajas', null, { project: 'Mudanza', priority: 1 })],
    ['ya quedó mi lectura', ticked('Leer')],
    ['hice pesas una hora y cuarto', trained(75)],
  ],
  'es-MX': [['me gasté 200 varos en tacos', spent('200.00', 'food', { currency: 'MXN' })], ['oxxo $63', spent('63.00', 'groceries', { currency: 'MXN' })]],
  'es-AR': [['cobré el sueldo un palo y medio', earned('1500000.00', 'salary')], ['recordame pagar las expensas el lunes', task('pagar las expensas', '2027-01-11')]],
  'es-CO': [['pagué un millón doscientos de arriendo', spent('1200000.00', 'housing')], ['tinto dos quinientos', spent('2500.00', 'food')]],
  'es-CL': [['luca y media en un completo', spent('1500', 'food')], ['3 lucas 500 la once', spent('3500', 'food')]],
  'es-PE': [['gasté 10 lucas en el menú', spent('10.00', 'food', { currency: 'PEN' })], ['S/ 25.50 taxi', spent('25.50', 'transport')]],
};

// prettier-ignore
const NO_ENTRY: Record<string, string[]> = {
  'en-US': [
    'did I floss today', 'have I flossed?', 'almost bought a jacket for 80', 'I will pay 20 tomorrow', 'my brother paid 300 for a tv',
    'the bus was 20 minutes late', 'got 3 missed calls', 'I got 95 on the test', 'we won 3 to 1', 'lunch for 2', 'bought 12 eggs',
    'read my messages', 'we made 12 cupcakes', 'the hotel cost $40 million', 'recipe for 12 cookies', 'I ran out of milk', 'it worked out fine', 'the passport is in the drawer', 'remind me who you are', '',
    'gained 5 pounds', 'I earn 40k a year', 'flight 815', 'I need to sleep', 'the film ran for 2 hours',
    'ran a meeting for an hour', 'I came close to spending 200', 'saved 15 on groceries', 'dentist 80 tomorrow', 'gym at 6', 'got 10 off my shoes', 'report a wrong charge of 40 dollars', 'our train gets in at 20 past 6', 'time to read',
  ],
  'es-ES': [
    'hoy no entrené', 'mi hermano gastó 50 en zapatos', 'el café cuesta 2 euros', 'saqué un 8 en el examen', 'me gusta leer',
    'todavía no he renovado el pasaporte', 'me tomé 2 cervezas', 'vivo en el piso 3', 'mañana voy al gimnasio',
    'mi sobrino cumple 9', 'vuelo 815', 'necesito dormir', 'intenté pagar 20 euros', 'me gané un 10', 'pago 900 de alquiler al mes', 'ganaba 1000',
  ],
};

describe.each(Object.keys(PHRASES))('%s', (locale) => {
  const context = sampleContext(locale);
  test.each(PHRASES[locale] ?? [])('understands "%s"', (text, ...entries) => {
    expect(parsePhrase(text, context)).toMatchObject(entries);
  });
  test.each(NO_ENTRY[locale] ?? [])('makes no entry of "%s"', (text) => {
    expect(parsePhrase(text, context)).toEqual([]);
  });
});

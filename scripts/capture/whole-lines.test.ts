import { expect, test } from 'vitest';

import { asDay } from '@/domain/calendar/days';

import { parsePhrase } from './phrases';
import { sampleContext } from './sample-setting';

const spent = (amount: string, more = {}) => ({ kind: 'expense', amount, ...more });
const earned = (amount: string, more = {}) => ({ kind: 'income', amount, ...more });
const task = (title: string, more = {}) => ({ kind: 'task', title, ...more });
const lifted = (sets: string) => ({ kind: 'workout', sets: sets.split(' ') });
const covered = (km: number, durationMin: number | null) => ({ kind: 'workout', km, durationMin });
const on = (...days: string[]) => ({ repeats: days.map((day) => `2027-${day}`) });
const YESTERDAY = { date: '2027-01-05' };

type Case = [locale: string, text: string, ...entries: object[]];

// prettier-ignore
const KINDS: Record<string, Case[]> = {
  'sets are weights and reps': [
    ['en-US', 'bench 135x8', lifted('135x8')],
    ['en-US', 'bench 135x10 155x8, squat 225x5x2', lifted('135x10 155x8 225x5 225x5')],
    ['en-US', 'bench 135 x 8 x 8 x 6', lifted('135x8 135x8 135x6')],
    ['en-GB', 'deadlift 5x140kg', lifted('140x5')],
    ['en-US', 'benched 200 for 5, 5, 4', lifted('200x5 200x5 200x4')],
    ['en-US', 'chin ups 8/7/5', lifted('0x8 0x7 0x5')],
    ['en-US', 'dips 12 10 8', lifted('0x12 0x10 0x8')],
    ['es-MX', 'press banca 60x10, 70x8, 80x6', lifted('60x10 70x8 80x6')],
    ['es-ES', '2 series de 5 de peso muerto con 140', lifted('140x5 140x5')],
  ],
  'several figures make one amount': [
    ['es-ES', 'gasté 100 y 20 euros', spent('120.00')],
    ['es-ES', 'pagué 3 billetes de 20', spent('60.00')],
    ['es-MX', 'compré 2 boletos de 150', spent('300.00')],
    ['en-US', 'bought a $12 sandwich', spent('12.00', { currency: 'USD' })],
    ['en-US', '76 gas 40', spent('40.00')],
    ['en-US', 'coffee 4, no wait 5', spent('5.00')],
    ['es-MX', 'uber 80, no, 90', spent('90.00')],
    ['es-MX', 'uber 80, no 90', spent('80.00')],
    ['en-US', 'taxi 4417 just left'],
  ],
  'those who share a cost may come anywhere': [
    ['en-US', 'Sam and I split a 40 dollar cab', spent('40.00', { people: ['Sam'], myShare: '20.00' })],
    ['en-US', 'paid 80 for dinner, Sam owes me half', spent('80.00', { people: ['Sam'], myShare: '40.00' })],
    ['es-MX', 'taxi 150 entre 3', spent('150.00', { myShare: '50.00' })],
    ['es-MX', '150 entre 3'],
  ],
  'a card that is named after "paid" is paid off': [
    ['en-US', 'paid mastercard 70', { kind: 'transfer', toAccount: 'Mastercard' }],
    ['en-US', 'paid 70 mastercard', spent('70.00')],
  ],
  'a repeat needs no "every"': [
    ['en-US', 'remind me to water plants Mondays and Thursdays', task('water plants', on('01-07', '01-11', '01-14'))],
    ['es-AR', 'recordame regar día por medio', task('regar', on('01-06', '01-08', '01-10'))],
    ['en-US', 'rent is 1400 due on the first of each month', spent('1400.00', on('02-01', '03-01', '04-01'))],
  ],
  'a distance keeps its time': [
    ['en-US', 'ran 5k 28 min', covered(5, 28)],
    ['en-US', 'ran 5k in 28 minutes', covered(5, 28)],
    ['en-US', '10k run 55:00', covered(10, 55)],
    ['en-GB', 'swam 1500m 35 min', covered(1.5, 35)],
    ['es-ES', 'media maratón en 1:50', covered(21.098, 110)],
    ['en-US', 'ran 5k and swam 1k', covered(5, null), covered(1, null)],
  ],
  'money put by is not spent': [
    ['en-US', 'put 50 toward my new bike goal', { kind: 'goal', goal: 'New bike', amount: '50.00' }],
    ['en-US', 'put 50 toward my vacation goal'],
    ['en-US', 'spent 50 on my bike', spent('50.00')],
    ['es-MX', 'aparté 500 para el viaje', { kind: 'goal', amount: '500.00' }],
    ['es-MX', 'saqué 200 de la meta Japón', { kind: 'goal', amount: '-200.00' }],
  ],
  'instalments give the whole price': [
    ['en-US', 'laptop 1200 in 12 installments with the Mastercard', spent('1200.00', { instalments: 12, account: 'Mastercard', note: 'laptop' })],
    ['en-US', 'shoes, 4 payments of 25', spent('100.00', { instalments: 4 })],
    ['es-MX', 'compré una tele de 9000 a 6 meses sin intereses', spent('9000.00', { instalments: 6 })],
    ['es-AR', 'zapatillas en 3 cuotas de 25000', spent('75000.00', { instalments: 3 })],
  ],
  'a cost is shared only where the line says so': [
    ['en-US', 'dinner with Sam 40', spent('40.00', { note: 'dinner with Sam' })],
    ['en-US', 'paid 84 for pizza split between me, Tom and Priya', spent('84.00', { people: ['Tom', 'Priya'], myShare: '28.00' })],
    ['en-US', 'dinner 100 split with sam, my share is 40', spent('100.00', { people: ['Sam'], myShare: '40.00' })],
    ['en-US', 'drinks 45 split 3 ways', spent('45.00', { myShare: '15.00' })],
    ['en-US', 'Sam paid 60 for dinner, split with me', spent('60.00', { paidBy: 'Sam', myShare: '30.00' })],
    ['es-ES', 'cena 60 a medias con Ana', spent('60.00', { people: ['Ana'], myShare: '30.00' })],
    ['es-ES', 'le debo 20 a Juan', spent('20.00', { paidBy: 'Juan' })],
  ],
  'lending and paying back are neither spending nor income': [
    ['en-US', 'coffee 4 and lent Sam 10', spent('4.00'), { kind: 'person', person: 'Sam', amount: '-10.00' }],
    ['en-US', 'paid Ana back 80', { kind: 'person', amount: '-80.00' }],
    ['en-US', 'remind me to pay Sam back 20', task('pay Sam back 20')],
    ['es-MX', 'Luis me pagó los 300 que me debía', { kind: 'person', person: 'Luis', amount: '300.00' }],
    ['es-MX', 'le presté a mi hermano 1000 pesos', { kind: 'person', person: 'Hermano', amount: '-1000.00' }],
  ],
  'a tag beside a price is a tag, and a weight is the speaker’s': [
    ['en-US', 'lunch 12 #garden #spring', spent('12.00', { tags: ['garden', 'spring'], note: 'lunch' })],
    ['en-US', 'weighed 178 pounds this morning', { kind: 'body-weight', value: 178, unit: 'lb' }],
    ['en-US', 'the parcel weighed 30 kg'],
    ['es-ES', 'peso 81,4', { kind: 'body-weight', value: 81.4, unit: null }],
  ],
  'a balance is stated': [
    ['en-US', 'I have 200 in savings', { kind: 'balance', account: 'Savings', amount: '200.00' }],
    ['en-US', 'checking balance -20', { kind: 'balance', amount: '-20.00' }],
    ['en-US', 'do I have 200 in savings'],
    ['es-MX', 'me quedan 300 en efectivo', { kind: 'balance', account: 'Efectivo' }],
    ['es-MX', 'tengo 5000 en la tarjeta'],
  ],
  'a repeat has its days and its end': [
    ['en-US', 'netflix 15.99 every month', spent('15.99', on('01-06', '02-06', '03-06'))],
    ['en-US', 'netflix 15 and spotify 10 every month', spent('15.00', on('01-06', '02-06', '03-06')), spent('10.00', on('01-06', '02-06', '03-06'))],
    ['en-US', 'icloud 2.99 a month', spent('2.99', { note: 'icloud', ...on('01-06', '02-06', '03-06') })],
    ['en-US', 'salary 2100 every 15th and last day of the month', earned('2100.00', on('01-15', '01-31', '02-15'))],
    ['en-US', 'add task physio every monday until March 1', task('physio', { due: '2027-01-11', times: 8 })],
    ['en-US', 'add task book club the 2nd Tuesday of every month', task('book club', on('01-12', '02-09', '03-09'))],
    ['en-US', 'remind me to rest every day for 2 days', task('rest', on('01-06', '01-07'))],
    ['es-MX', 'me pagan 9000 cada quincena', earned('9000.00', on('01-15', '01-31', '02-15'))],
    ['es-MX', 'me pagan 9000'],
    ['es-AR', 'recordame facturar el último día hábil de cada mes', task('facturar', on('01-29', '02-26', '03-31'))],
    ['es-ES', 'recuérdame nadar los martes y viernes hasta marzo', task('nadar', { due: '2027-01-08', times: 24 })],
  ],
  'what is due has not been paid': [
    ['en-US', 'invoiced Berlin 2000 euros due Feb 1', { kind: 'expected', type: 'income', currency: 'EUR', date: '2027-02-01' }],
    ['en-US', 'paid the rent due Friday 900', spent('900.00', { date: '2027-01-06' })],
    ['es-ES', 'recibo de la luz 62 vence el día 20', { kind: 'expected', type: 'expense', date: '2027-01-20' }],
  ],
  "a recogniser's marks and endings change nothing": [
    ['en-US', 'Did my journaling?', { kind: 'habit', habit: 'Journal' }],
    ['en-US', 'Did I journal?'],
    ['en-US', 'Receive $120 from a client.', earned('120.00')],
    ['en-US', 'Pay 35 for gas.', spent('35.00', { note: 'gas' })],
  ],
  'a title keeps its own words': [
    ['en-US', 'add task study for the SAT', task('study for the SAT', { due: null })],
    ['en-US', 'add task email urgent care', task('email urgent care', { priority: null })],
    ['en-US', 'add task archive invoices older than March 3rd', task('archive invoices older than March 3rd', { due: null })],
    ['en-US', 'add task send high priority mail', task('send high priority mail', { priority: null })],
    ['en-US', 'add task learn C# #Acme', task('learn C#', { project: 'Acme' })],
    ['en-US', 'add task buy Sunday paper', task('buy Sunday paper', { due: null })],
    ['es-MX', 'tarea pintar el cuarto', task('pintar el cuarto', { due: null })],
  ],
  'a line is cut where its entries end': [
    ['en-US', 'remind me to call mom tomorrow, coffee 4', task('call mom'), spent('4.00', { date: '2027-01-06' })],
    ['en-US', 'remind me to buy milk, eggs 12', task('buy milk, eggs 12')],
    ['en-US', 'coffee 4, lunch 12 and uber 18 yesterday', spent('4.00', YESTERDAY), spent('12.00', YESTERDAY), spent('18.00', YESTERDAY)],
    ['es-MX', 'leí ayer y hoy', { habit: 'Leer', ...YESTERDAY }, { habit: 'Leer', date: '2027-01-06' }],
    ['es-MX', 'junta mañana a las 9', task('junta', { due: '2027-01-07', time: '09:00' })],
  ],
  'speech that only sounds like an appointment, a set or a balance is none': [
    ['en-US', 'move my appointment to monday'],
    ['en-US', 'dinner options for tomorrow at 7'],
    ['en-US', 'press 1 for english'],
    ['en-US', 'reserve a spot for 6 at olive garden'],
    ['en-US', 'i have one savings account'],
    ['en-US', 'minimum 35 due on the 25th'],
    ['es-ES', 'La fiesta empezará el viernes a las 8'],
  ],
  'figures beside a price stay out of it': [
    ['en-US', 'dinner for 2 85', spent('85.00')],
    ['en-US', 'bought a tea for 2 85', spent('2.85')],
    ['en-US', 'motel 6 89', spent('89.00')],
    ['en-US', 'flight to Seattle for 200', spent('200.00')],
    ['es-ES', 'pagué 30 y cinco de luz', spent('35.00')],
    ['es-MX', 'cena para 2 650', spent('650.00')],
    ['es-MX', 'gasté 45 en el 7-eleven', spent('45.00', { date: '2027-01-06', note: '7-eleven' })],
    ['en-US', 'lunch 20 plus 18% tip', spent('23.60', { note: 'lunch' })],
    ['en-US', 'lunch 22 including 10% tip', spent('22.00')],
    ['es-CL', 'cena 12345 más 10% de propina', spent('13580')],
    ['es-ES', 'gasté treintaicinco en pan y dosmil quinientos en muebles', spent('35.00'), spent('2500.00')],
    ['es-MX', 'gasté 90 en el Oxxo de la 5 de mayo', spent('90.00', { date: '2027-01-06' })],
    ['en-US', '5 pounds of potatoes in kilos'],
    ['en-US', 'shoes size 10'],
  ],
  'only a day without it keeps a habit of not doing something': [
    ['en-US', 'smoked today'],
    ['en-US', 'had a cigarette'],
    ['en-US', "didn't smoke yesterday", { habit: 'No smoking', ...YESTERDAY }],
    ['es-MX', 'hoy fumé'],
    ['es-MX', 'hoy sin fumar', { habit: 'No fumar' }],
  ],
};

test.each(Object.entries(KINDS))('%s', (_, cases) => {
  for (const [locale, text, ...entries] of cases) {
    expect.soft(parsePhrase(text, sampleContext(locale)), text).toMatchObject(entries);
  }
});

test('the 31st of every month is the 28th in February', () => {
  const context = { ...sampleContext('en-US'), today: asDay('2027-02-02') };
  expect(parsePhrase('add task pay rent every month on the 31st', context)).toMatchObject([
    on('02-28', '03-31', '04-30'),
  ]);
});

test('a tag names the project of exactly that name before a longer one', () => {
  const projects = ['Home office', 'Home'].map((name) => ({ id: name, name }));
  const projectOf = (text: string) => parsePhrase(text, { ...sampleContext('en-US'), projects });
  expect(projectOf('call mum #Home')).toMatchObject([task('call mum', { project: 'Home' })]);
  expect(projectOf('tidy #Home office')).toMatchObject([task('tidy', { project: 'Home office' })]);
});

import type { AccountKind } from '@/domain/money/accounts';
import type { CategoryKey } from '@/domain/money/categories';
import type { Language } from '@/domain/settings';

export type Wording = Record<Language, string>;

/** Amounts here are in US cents, and are scaled to the base currency. */
export const SAMPLE_ACCOUNTS = {
  checking: { kind: 'bank', opening: 240_000, en: 'Checking', es: 'Cuenta corriente' },
  savings: { kind: 'bank', opening: 920_000, en: 'Savings', es: 'Ahorros' },
  card: { kind: 'card', opening: 0, en: 'Visa', es: 'Visa' },
  travel: { kind: 'bank', opening: 60_000, en: 'Travel wallet', es: 'Cuenta de viajes' },
  car: { kind: 'asset', opening: 1_150_000, en: 'Car', es: 'Auto' },
  loan: { kind: 'debt', opening: -480_000, en: 'Car loan', es: 'Préstamo del auto' },
} as const satisfies Record<string, Wording & { kind: AccountKind; opening: number }>;
export type SampleAccount = keyof typeof SAMPLE_ACCOUNTS;

export function sampleAccountId(key: SampleAccount): string {
  return `sample.account.${key}`;
}

export interface Purchase extends Wording {
  category: CategoryKey;
  min: number;
  max: number;
}

const purchases: [number, CategoryKey, number, number, string, string][] = [
  [16, 'food', 280, 520, 'Coffee', 'Café'],
  [12, 'food', 850, 1650, 'Lunch', 'Almuerzo'],
  [3, 'food', 2200, 4800, 'Dinner with friends', 'Cena con amigos'],
  [5, 'food', 240, 780, 'Bakery', 'Panadería'],
  [6, 'groceries', 3800, 8600, 'Weekly shop', 'Compra semanal'],
  [7, 'groceries', 450, 1900, 'Corner shop', 'Tienda del barrio'],
  [4, 'groceries', 600, 1800, 'Fruit and vegetables', 'Frutas y verduras'],
  [8, 'transport', 200, 320, 'Bus', 'Autobús'],
  [3, 'transport', 1000, 2000, 'Metro card', 'Tarjeta del metro'],
  [2, 'transport', 3400, 5600, 'Fuel', 'Gasolina'],
  [2, 'transport', 900, 2100, 'Taxi home', 'Taxi a casa'],
  [3, 'fun', 950, 2400, 'Cinema', 'Cine'],
  [1, 'fun', 2800, 6500, 'Concert tickets', 'Entradas para un concierto'],
  [2, 'fun', 900, 2600, 'Drinks after work', 'Copas después del trabajo'],
  [3, 'health', 480, 2400, 'Pharmacy', 'Farmacia'],
  [2, 'shopping', 1800, 6900, 'Clothes', 'Ropa'],
  [2, 'shopping', 700, 3200, 'Things for the kitchen', 'Cosas de cocina'],
  [1, 'education', 1200, 2900, 'Book', 'Libro'],
  [1, 'gifts', 1500, 4500, 'Birthday present', 'Regalo de cumpleaños'],
  [1, 'other', 1400, 2600, 'Haircut', 'Corte de pelo'],
];

/** Each appears as many times as it is common. */
export const PURCHASES: Purchase[] = purchases.flatMap(([weight, category, min, max, en, es]) =>
  Array.from({ length: weight }, () => ({ category, min, max, en, es })),
);

export const PURCHASES_ABROAD: Purchase[] = [
  { category: 'food', min: 450, max: 1250, en: 'Airport coffee', es: 'Café en el aeropuerto' },
  { category: 'travel', min: 1200, max: 2600, en: 'Museum', es: 'Museo' },
  { category: 'travel', min: 1500, max: 4200, en: 'Train ticket', es: 'Billete de tren' },
];

export const BILLS: (Purchase & { dayOfMonth: number })[] = [
  { dayOfMonth: 1, category: 'housing', min: 78_000, max: 78_000, en: 'Rent', es: 'Alquiler' },
  { dayOfMonth: 4, category: 'bills', min: 3900, max: 3900, en: 'Internet', es: 'Internet' },
  { dayOfMonth: 12, category: 'bills', min: 4200, max: 7800, en: 'Electricity', es: 'Luz' },
  { dayOfMonth: 18, category: 'health', min: 3500, max: 3500, en: 'Gym', es: 'Gimnasio' },
];

export const NOTES = {
  salary: { en: 'Salary', es: 'Sueldo' },
  toSavings: { en: 'To savings', es: 'Para ahorrar' },
  payCard: { en: 'Card payment', es: 'Pago de la tarjeta' },
  payLoan: { en: 'Loan payment', es: 'Cuota del préstamo' },
  cash: { en: 'Cash machine', es: 'Cajero' },
  topUp: { en: 'Travel money', es: 'Dinero para viajar' },
  returned: { en: 'Returned a shirt', es: 'Devolución de una camisa' },
  superstore: { en: 'Superstore', es: 'Hipermercado' },
} as const satisfies Record<string, Wording>;

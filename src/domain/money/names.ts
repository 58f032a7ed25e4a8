import type { Language } from '../settings';
import type { CategoryKey } from './categories';

/** What seeded rows are called until the user renames them. Search, import and export use these too. */
export const SEED_NAMES: Record<Language, Record<CategoryKey | 'cash', string>> = {
  en: {
    cash: 'Cash',
    food: 'Food',
    groceries: 'Groceries',
    transport: 'Transport',
    housing: 'Housing',
    bills: 'Bills',
    health: 'Health',
    fun: 'Fun',
    shopping: 'Shopping',
    travel: 'Travel',
    education: 'Education',
    gifts: 'Gifts',
    other: 'Other',
    salary: 'Salary',
    'other-income': 'Other income',
  },
  es: {
    cash: 'Efectivo',
    food: 'Comida',
    groceries: 'Supermercado',
    transport: 'Transporte',
    housing: 'Vivienda',
    bills: 'Facturas',
    health: 'Salud',
    fun: 'Ocio',
    shopping: 'Compras',
    travel: 'Viajes',
    education: 'Educación',
    gifts: 'Regalos',
    other: 'Otros',
    salary: 'Sueldo',
    'other-income': 'Otros ingresos',
  },
};

/** For an account or category that has records, though only its id was left of it. */
export const RECOVERED_NAME: Record<Language, string> = { en: 'Recovered', es: 'Recuperada' };

/** For the card that a first purchase in instalments makes. */
export const CARD_NAME: Record<Language, string> = { en: 'Card', es: 'Tarjeta' };

export function categoryName(
  category: { name: string | null; seedKey: CategoryKey | null },
  language: Language,
): string {
  return category.name ?? SEED_NAMES[language][category.seedKey ?? 'other'];
}

export function accountName(account: { name: string | null }, language: Language): string {
  return account.name ?? SEED_NAMES[language].cash;
}

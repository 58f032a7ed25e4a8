import type { NewTransaction } from '@/data/areas/money/ledger/transactions';
import { addPayee } from '@/data/areas/money/payees/actions';
import { addRule } from '@/data/areas/money/rules/rules';
import { tagsNamed } from '@/data/areas/tags/tags';
import type { Change } from '@/data/engine/store/change';
import { seedCategoryId } from '@/domain/money/categories';

import { PURCHASES, PURCHASES_ABROAD, type Wording } from './ledger-plan';
import type { LifeSize } from './life';

/** By the English note of what is bought there. */
const SHOPS: Record<string, Wording> = {
  Coffee: { en: 'Blue Door Café', es: 'Café La Plaza' },
  Lunch: { en: 'Green Bowl', es: 'Casa Verde' },
  Bakery: { en: 'Daily Bread', es: 'Horno San Juan' },
  'Weekly shop': { en: 'Fresh Market', es: 'Súper Sol' },
  'Fruit and vegetables': { en: 'Fresh Market', es: 'Súper Sol' },
  Fuel: { en: 'Northside Fuel', es: 'Estación Norte' },
  Cinema: { en: 'The Regent', es: 'Cines Ideal' },
  Clothes: { en: 'Thread & Co', es: 'Moda Hilo' },
};
/** The sample's tasks have it too. */
const TRIP: Wording = { en: 'lisbon', es: 'lisboa' };
const TRANSACTIONS_PER_RULE = 500;

/** Gives the purchases their payees, and tags those that were made abroad. */
export async function labelPurchases(change: Change, entries: NewTransaction[]): Promise<void> {
  const { language } = change.settings;
  const labels = new Map<unknown, Pick<NewTransaction, 'payeeId' | 'tagIds'>>();
  for (const [note, shop] of Object.entries(SHOPS)) {
    const purchase = PURCHASES.find(({ en }) => en === note);
    labels.set(purchase?.[language], { payeeId: await addPayee(change, shop[language]) });
  }
  const tagIds = await tagsNamed(change, [TRIP[language]]);
  PURCHASES_ABROAD.forEach((purchase) => labels.set(purchase[language], { tagIds }));
  entries.forEach((entry) => Object.assign(entry, labels.get(entry.note)));
}

/** One rule, and in a long life many more. */
export async function sampleRules(change: Change, { transactions }: LifeSize): Promise<void> {
  const shop = SHOPS['Weekly shop']?.[change.settings.language] ?? '';
  const rule = { direction: 'out', categoryId: seedCategoryId('groceries') } as const;
  await addRule(change, { ...rule, text: shop, payeeId: await addPayee(change, shop) });
  for (let branch = 1; branch < transactions / TRANSACTIONS_PER_RULE; branch++) {
    change.insert('filing_rules', { ...rule, text: `${shop} ${branch}` });
  }
}

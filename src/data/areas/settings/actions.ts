import type { Change } from '@/data/engine/store/change';
import { ZERO } from '@/domain/money/amount';
import { CATEGORY_KEYS, SEED_CATEGORIES, seedCategoryId } from '@/domain/money/categories';
import type { Currency } from '@/domain/money/currency';
import type { Settings } from '@/domain/settings';
import { currencyRule, validate } from '@/domain/validation';

export async function updateSettings(change: Change, settings: Partial<Settings>): Promise<void> {
  if (settings.baseCurrency !== undefined) {
    validate(currencyRule, settings.baseCurrency);
  }
  for (const [name, value] of Object.entries(settings)) {
    await change.put('settings', name, { value });
  }
}

/** The id holds the currency, or merging two devices' cash accounts would change one's currency. */
export function seedAccountId(currency: Currency): string {
  return `account.cash.${currency}`;
}

type Choices = Pick<Settings, 'language' | 'baseCurrency'> & Partial<Settings>;

async function seed(change: Change, choices: Choices): Promise<void> {
  await updateSettings(change, { ...choices, onboarded: true });
  const currency = choices.baseCurrency;
  await change.put('accounts', seedAccountId(currency), {
    kind: 'cash',
    currency,
    openingBalance: ZERO,
    position: 0,
  });
  for (const [position, seedKey] of CATEGORY_KEYS.entries()) {
    await change.put('categories', seedCategoryId(seedKey), {
      ...SEED_CATEGORIES[seedKey],
      seedKey,
      position,
    });
  }
}

/** What a new phone starts with gives way to whatever its owner's backup holds. */
export async function finishOnboarding(change: Change, choices: Choices): Promise<void> {
  if (!change.settings.onboarded) {
    await change.automatically(() => seed(change, choices));
  }
}

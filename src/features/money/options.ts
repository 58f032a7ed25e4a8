import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Gem from 'lucide-react-native/icons/gem';
import HandCoins from 'lucide-react-native/icons/hand-coins';

import type { Account, Category } from '@/data/areas/money/lists';
import type { AccountKind } from '@/domain/money/accounts';
import type { CategoryKind } from '@/domain/money/categories';
import type { Wording } from '@/i18n';
import type { IconSource } from '@/ui/content/icon';
import type { Option } from '@/ui/controls/segmented';
import type { Tone } from '@/ui/theme/tokens';

export const ACCOUNT_LOOKS: Record<AccountKind, { icon: IconSource; tone: Tone }> = {
  cash: { icon: Banknote, tone: 'green' },
  bank: { icon: 'landmark', tone: 'blue' },
  card: { icon: CreditCard, tone: 'purple' },
  asset: { icon: Gem, tone: 'teal' },
  debt: { icon: HandCoins, tone: 'orange' },
};

export function accountOption({ id, name, kind, currency }: Account): Option<string> {
  return { value: id, label: name, detail: currency, ...ACCOUNT_LOOKS[kind] };
}

export function categoryOption({ id, name, icon, color }: Category): Option<string> {
  return { value: id, label: name, icon, tone: color };
}

/** The accounts in use, and the chosen one even if it is archived. */
export function accountOptions(accounts: Account[], chosenId?: string | null): Option<string>[] {
  return accounts.filter(({ id, archived }) => !archived || id === chosenId).map(accountOption);
}

/** Accounts as answers to "which category?": the payment was a transfer. */
export function transferOptions(t: Wording['t'], accounts: Option<string>[]): Option<string>[] {
  return accounts.map(({ value, label }) => ({
    value,
    label: t('filing.rule.transfer', { account: label }),
    icon: ArrowLeftRight,
  }));
}

/** The categories in use, of one kind or of both, and the chosen one even if it is archived. */
export function categoryOptions(
  categories: Category[],
  kind: CategoryKind | null,
  chosenId?: string | null,
): Option<string>[] {
  return categories
    .filter(
      (category) =>
        (kind ?? category.kind) === category.kind &&
        (!category.archived || category.id === chosenId),
    )
    .map(categoryOption);
}

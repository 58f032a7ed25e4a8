import type { Href } from 'expo-router';
import type { ComponentType } from 'react';

import type { Translate } from '@/i18n';

import { AccountsSection } from './accounts/accounts-section';
import { TransactionsSection } from './list/transactions-section';

export interface Section {
  /** Its address is `/money?tab=<key>`. */
  key: string;
  label: (t: Translate) => string;
  /** Scrolls itself, with `List` or `SectionScroll`. */
  Body: ComponentType;
  /** What the header's plus does here. Without it, the plus adds a transaction. */
  add?: { label: (t: Translate) => string; href: Href };
}

/** The chips of the Money tab, in order. */
export const SECTIONS: [Section, ...Section[]] = [
  { key: 'transactions', label: (t) => t('money.transactions'), Body: TransactionsSection },
  {
    key: 'accounts',
    label: (t) => t('money.accounts.title'),
    Body: AccountsSection,
    add: { label: (t) => t('money.accounts.add'), href: '/account/new' },
  },
];

import type { Href } from 'expo-router';
import type { ComponentType } from 'react';

import type { Translate } from '@/i18n';

import { BudgetsSection } from './budgets/budgets-section';
import { GoalsSection } from './goals/goals-section';
import { TransactionsSection } from './list/transactions-section';
import { UpcomingSection } from './repeats/upcoming-section';
import { ReportsSection } from './reports/reports-section';
import { WorthSection } from './worth/worth-section';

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
    key: 'budgets',
    label: (t) => t('budgets.title'),
    Body: BudgetsSection,
    add: { label: (t) => t('budgets.add'), href: '/budget-form' },
  },
  {
    key: 'upcoming',
    label: (t) => t('budgets.repeats.tab'),
    Body: UpcomingSection,
    add: { label: (t) => t('budgets.repeats.add'), href: '/repeat-form' },
  },
  {
    key: 'goals',
    label: (t) => t('worth.goals.title'),
    Body: GoalsSection,
    add: { label: (t) => t('worth.goals.add'), href: '/goal-form' },
  },
  {
    key: 'worth',
    label: (t) => t('worth.title'),
    Body: WorthSection,
    add: { label: (t) => t('money.accounts.add'), href: '/account-form' },
  },
  { key: 'reports', label: (t) => t('worth.reports.title'), Body: ReportsSection },
];

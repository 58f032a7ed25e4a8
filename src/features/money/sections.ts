import type { Href } from 'expo-router';
import type { ComponentType } from 'react';

import type { Translate } from '@/i18n';

import { AheadSection } from './ahead/ahead-section';
import { BudgetsSection } from './budgets/budgets-section';
import { GoalsSection } from './goals/goals-section';
import { NowSection } from './now/now-section';
import type { SectionKey } from './open-section';
import { UpcomingSection } from './repeats/upcoming-section';
import { PastSection } from './reports/past-section';
import { WorthSection } from './worth/worth-section';

export const VIEWS = ['now', 'ahead', 'past'] as const;

interface Section {
  /** The view that it is, or opens from. */
  view: (typeof VIEWS)[number];
  /** For one that opens from a view. */
  title?: (t: Translate) => string;
  /** Scrolls itself, with `List` or `SectionScroll`. */
  Body: ComponentType;
  /** What the header's plus does here. Without it, the plus adds a transaction. */
  add?: { label: (t: Translate) => string; href: Href };
}

const ADD_REPEAT: Section['add'] = { label: (t) => t('budgets.repeats.add'), href: '/repeat-form' };

/** Each one's address is `/money?tab=<key>`. */
const SECTIONS: Record<SectionKey, Section> = {
  now: { view: 'now', Body: NowSection },
  budgets: {
    view: 'now',
    title: (t) => t('budgets.title'),
    Body: BudgetsSection,
    add: { label: (t) => t('budgets.add'), href: '/budget-form' },
  },
  worth: {
    view: 'now',
    title: (t) => t('worth.title'),
    Body: WorthSection,
    add: { label: (t) => t('money.accounts.add'), href: '/account-form' },
  },
  ahead: { view: 'ahead', Body: AheadSection, add: ADD_REPEAT },
  upcoming: {
    view: 'ahead',
    title: (t) => t('budgets.repeats.tab'),
    Body: UpcomingSection,
    add: ADD_REPEAT,
  },
  goals: {
    view: 'ahead',
    title: (t) => t('worth.goals.title'),
    Body: GoalsSection,
    add: { label: (t) => t('worth.goals.add'), href: '/goal-form' },
  },
  past: { view: 'past', Body: PastSection },
};

/** `reports` and `transactions` are version 1's addresses for Past and Now. */
export function sectionAt(tab: string | undefined): Section {
  const wanted = tab === 'reports' ? 'past' : tab;
  return Object.entries(SECTIONS).find(([key]) => key === wanted)?.[1] ?? SECTIONS.now;
}

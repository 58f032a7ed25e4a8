import type { ReactNode } from 'react';

import type { Plan } from '@/data/transfer/importing/preview';
import { useText } from '@/i18n';
import { Notice } from '@/ui/layout/notice';

import type { Lists } from './preview-lists';
import { counted } from './wording';

const OFFERS = [
  'doubts',
  'matches',
  'transfers',
  'moved',
  'deleted',
  'replaced',
  'changed',
] as const;

interface PlanNoticesProps {
  plan: Plan;
  lists: Lists;
  shownTab: string;
  onReview: (tab: (typeof OFFERS)[number]) => void;
}

/** What the import does besides adding its rows. */
export function PlanNotices({ plan, lists, shownTab, onReview }: PlanNoticesProps): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const money = plan.area === 'money' ? plan : null;
  const tell = (
    key:
      | 'duplicates'
      | 'converted'
      | 'newCategories'
      | 'newBudgets'
      | `${(typeof OFFERS)[number]}Found`,
    count = 0,
  ): string => (count > 0 ? t(`importing.preview.${key}`, counted(wording, count)) : '');
  const facts = [
    tell('duplicates', plan.duplicates),
    tell('newCategories', money?.filing.missing.length),
    tell('newBudgets', money?.budgets.length),
    ...(money?.overlaps ?? [])
      .filter(({ sameDay }) => sameDay.length === 0)
      .map(({ place, stated }) =>
        t('importing.preview.statedBalance', { name: place.name, day: format.day(stated.day) }),
      ),
  ].filter(Boolean);
  const converted = tell('converted', money?.converted);
  return (
    <>
      {converted !== '' && <Notice tone="warning" text={converted} />}
      {facts.length > 0 && <Notice text={facts.join('\n')} />}
      {OFFERS.map((tab) => {
        const found = tell(`${tab}Found`, lists[tab].length);
        const review = { label: t('importing.preview.review'), onPress: () => onReview(tab) };
        if (found === '') {
          return null;
        }
        return tab === shownTab ? (
          <Notice key={tab} text={t(`importing.preview.${tab}Hint`)} />
        ) : (
          <Notice key={tab} text={found} action={review} />
        );
      })}
    </>
  );
}

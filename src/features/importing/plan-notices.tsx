import type { ReactNode } from 'react';

import type { Plan } from '@/data/importing/preview';
import { useText } from '@/i18n';
import { Notice } from '@/ui/notice';

import { counted } from './wording';

/** What the import does besides adding its rows. */
export function PlanNotices({ plan, onReview }: { plan: Plan; onReview?: () => void }): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const money = plan.area === 'money' ? plan : null;
  const tell = (
    key: 'duplicates' | 'converted' | 'newCategories' | 'matchesFound',
    count = 0,
  ): string => (count > 0 ? t(`importing.preview.${key}`, counted(wording, count)) : '');
  const facts = [
    tell('duplicates', plan.duplicates),
    tell('newCategories', money?.filing.missing.length),
    ...(money?.statedBalances ?? []).map(({ name, day }) =>
      t('importing.preview.statedBalance', { name, day: format.day(day) }),
    ),
  ].filter(Boolean);
  const converted = tell('converted', money?.converted);
  const matches = tell('matchesFound', money?.matches.length);
  return (
    <>
      {converted !== '' && <Notice tone="warning" text={converted} />}
      {facts.length > 0 && <Notice text={facts.join('\n')} />}
      {matches !== '' &&
        (onReview ? (
          <Notice
            text={matches}
            action={{ label: t('importing.preview.review'), onPress: onReview }}
          />
        ) : (
          <Notice text={t('importing.preview.matchesHint')} />
        ))}
    </>
  );
}

import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';

import type { Review } from '@/data/areas/review/review';
import { useAppContext } from '@/data/engine/live/live';
import { minor } from '@/domain/money/amount';
import type { Remark } from '@/domain/review/headline';
import { useText } from '@/i18n';
import { MarkedText } from '@/ui/content/marked-text';
import { EmptyState } from '@/ui/layout/notice';
import type { Tone } from '@/ui/theme/tokens';

const TONES: Record<Remark['about'], Tone> = {
  trained: 'workouts',
  finished: 'tasks',
  kept: 'habits',
  keptAll: 'habits',
  keptSoFar: 'habits',
  workedOn: 'habits',
  spent: 'money',
  spentLess: 'money',
  spentAsUsual: 'money',
  spentMore: 'warning',
};

export function Headline({ span, headline }: Review): ReactNode {
  const { t, format } = useText();
  const { baseCurrency } = useAppContext().settings;
  const [first, second] = headline.map((remark) => {
    const value = 'value' in remark ? remark.value : 0;
    return t(`review.remarks.${remark.about}`, {
      count: value,
      // Rounded down, so that only all of it reads as 100%.
      percent: format.percent(Math.floor(value * 100) / 100),
      amount: format.money(minor(Math.round(value)), baseCurrency, { whole: true }),
      usual: t(`review.${span}.usual`),
    });
  });
  if (!first) {
    return <EmptyState icon={CalendarCheck} title={t('review.nothing')} text={t('review.what')} />;
  }
  const sentence = t(second ? 'review.twoRemarks' : 'review.oneRemark', {
    first,
    second: second ?? '',
  });
  return (
    <MarkedText
      variant="heading"
      maxFontSizeMultiplier={1.5}
      testID="review-headline"
      tones={headline.map(({ about }) => TONES[about])}
    >
      {format.capitalize(sentence)}
    </MarkedText>
  );
}

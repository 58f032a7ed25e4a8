import type { ReactNode } from 'react';
import { match } from 'ts-pattern';

import type { CaptureRecords } from '@/data/areas/capture/records';
import type { Question } from '@/domain/capture/questions/question';
import { useText } from '@/i18n';
import { Button } from '@/ui/controls/button';

import { AffordAnswer } from '../../money';
import { follow } from './answer-card';
import { FlowAnswer } from './flow-answer';
import { AgendaAnswer, BestAnswer, StreakAnswer } from './progress-answers';
import { BalanceAnswer, BudgetAnswer, OwedAnswer } from './standing-answers';

/** Answers a question in place, from the queries that the screens use. */
export function Answer({
  question,
  records,
}: {
  question: Question;
  records: CaptureRecords;
}): ReactNode {
  const { t } = useText();
  return match(question)
    .with({ topic: 'afford' }, (price) => (
      <>
        <AffordAnswer {...price} />
        <Button
          variant="tinted"
          tone="money"
          label={t('answers.see.forecast')}
          onPress={() => follow('/money?tab=ahead')}
        />
      </>
    ))
    .with({ topic: 'budget-left' }, (asked) => <BudgetAnswer {...asked} records={records} />)
    .with({ topic: 'balance' }, (asked) => <BalanceAnswer {...asked} />)
    .with({ topic: 'owed' }, (asked) => <OwedAnswer {...asked} />)
    .with({ topic: 'agenda' }, (asked) => <AgendaAnswer {...asked} />)
    .with({ topic: 'streak' }, (asked) => <StreakAnswer {...asked} />)
    .with({ topic: 'best' }, (asked) => <BestAnswer {...asked} />)
    .otherwise((flow) => <FlowAnswer question={flow} records={records} />);
}

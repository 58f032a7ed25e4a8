import type { Href } from 'expo-router';
import type { ReactNode } from 'react';

import { type Flow, flowAnswer } from '@/data/areas/capture/answers';
import type { CaptureRecords } from '@/data/areas/capture/records';
import { useAppContext, useLive } from '@/data/engine/live/live';
import { FIRST_DAY } from '@/domain/calendar/days';
import type { FlowQuestion } from '@/domain/capture/questions/question';
import { joinParts } from '@/domain/text';
import { useText } from '@/i18n';
import { ListRow } from '@/ui/layout/list-row';
import { Notice } from '@/ui/layout/notice';

import { TotalNotes } from '../../money';
import { OlderRecordsNotice } from '../../shared/plan-notices';
import { AnswerCard, follow } from './answer-card';

const CATEGORIES_SHOWN = 3;

function rowsOf({ from, to, text, types, categoryIds, accountIds }: Flow['filter']): Href {
  const params = {
    from: from === FIRST_DAY ? undefined : from,
    to,
    text,
    type: types?.join(),
    categoryId: categoryIds?.join(),
    accountId: accountIds?.join(),
  };
  return {
    pathname: '/transactions',
    params: Object.fromEntries(Object.entries(params).filter(([, value]) => value)),
  };
}

/** What was spent or earned. */
export function FlowAnswer({
  question,
  records,
}: {
  question: FlowQuestion;
  records: CaptureRecords;
}): ReactNode {
  const { t, format } = useText();
  const { today } = useAppContext();
  const answer = useLive(flowAnswer, question);
  if (answer === null) {
    const isAhead = (question.range?.from ?? today) > today;
    return isAhead ? <Notice text={t('answers.notYet')} /> : <OlderRecordsNotice />;
  }
  if (!answer) {
    return null;
  }
  const { total, filter, wider, categories, isCut } = answer;
  const categoryOf = (id?: string | null) => records.categories.find((one) => one.id === id);
  const accounts = records.accounts.filter(({ id }) => filter.accountIds?.includes(id));
  const days =
    filter.from === filter.to ? format.relativeDay(filter.from, today) : format.range(filter);
  const lines = [
    ...(wider ? [wider] : []),
    ...categories
      .filter(({ categoryId }) => categoryOf(categoryId))
      .slice(0, CATEGORIES_SHOWN)
      .map((line) => ({
        total: line,
        filter: { ...filter, categoryIds: [line.categoryId ?? ''] },
      })),
  ];
  return (
    <>
      <AnswerCard
        accent="money"
        label={joinParts(
          t(`answers.${question.topic}`),
          filter.text ?? categoryOf(filter.categoryIds?.[0])?.name,
          ...accounts.map(({ name }) => name),
        )}
        answer={format.money(total.amount, total.currency)}
        detail={filter.from === FIRST_DAY ? t('answers.allTime') : days}
        link={{ label: t('answers.see.transactions'), href: rowsOf(filter) }}
      >
        <TotalNotes total={total} withDate={false} />
        {lines.map((line) => {
          const category = categoryOf(line.filter.categoryIds?.[0]);
          const name = category?.name ?? '';
          return (
            <ListRow
              key={category?.id}
              icon={category?.icon}
              tone={category?.color}
              title={wider ? t('answers.allOf', { name }) : name}
              value={format.money(line.total.amount, line.total.currency)}
              onPress={() => follow(rowsOf(line.filter))}
            />
          );
        })}
      </AnswerCard>
      {isCut && <OlderRecordsNotice />}
    </>
  );
}

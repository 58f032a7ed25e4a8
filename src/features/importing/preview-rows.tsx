import type { ReactNode } from 'react';

import type { PlannedRow } from '@/data/transfer/importing/money-rows';
import type { Plan } from '@/data/transfer/importing/preview';
import type { Skipped } from '@/domain/importing/reading';
import { minor } from '@/domain/money/amount';
import { isForOthers, ownAmountOf } from '@/domain/money/people/shares';
import { joinParts } from '@/domain/text';
import { useText, type Wording } from '@/i18n';
import { Text } from '@/ui/content/text';
import { ListRow } from '@/ui/layout/list-row';

import { countOf } from './wording';

function filingOf(
  { t }: Wording,
  { row, arrival, isJoined, farEnd, category }: PlannedRow,
): string | undefined {
  if (arrival || isJoined || farEnd) {
    return t('importing.preview.transfer');
  }
  if (row.isAdjustment || row.transferWith) {
    return t('importing.preview.adjustment');
  }
  return row.parts ? t('importing.preview.split') : category?.name;
}

function sharingOf({ t, format }: Wording, planned: PlannedRow): string | undefined {
  const { row, sharing, amount, currency } = planned;
  if (!sharing) {
    return undefined;
  }
  if (row.isAdjustment) {
    return row.sharing?.paidBy;
  }
  if (isForOthers(sharing)) {
    const names = (row.sharing?.between ?? []).map(({ name }) => name).join(', ');
    return t(amount < 0 ? 'people.share.to' : 'people.share.from', { names });
  }
  const own = ownAmountOf({ ...sharing, amount: minor(Math.abs(amount)) });
  return joinParts(
    row.sharing?.paidBy && t('people.share.paid', { name: row.sharing.paidBy }),
    t('people.share.yours', { amount: format.money(own, currency) }),
  );
}

function MoneyRow({ planned }: { planned: PlannedRow }): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const { row, day, amount, currency, payee } = planned;
  return (
    <ListRow
      testID="import-row"
      title={row.note || t('importing.preview.noNote')}
      subtitle={joinParts(
        format.day(day),
        payee?.name !== row.note && payee?.name,
        filingOf(wording, planned),
        sharingOf(wording, planned),
      )}
      value={format.money(amount, currency, { signed: true })}
      valueTone={amount > 0 ? 'money' : 'text'}
    />
  );
}

export function FreshRow({ plan, index }: { plan: Plan; index: number }): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const line = (title: string, ...details: (string | null)[]): ReactNode => (
    <ListRow testID="import-row" title={title} subtitle={joinParts(...details) || undefined} />
  );
  switch (plan.area) {
    case 'money': {
      const planned = plan.fresh[index];
      return planned && <MoneyRow planned={planned} />;
    }
    case 'habits': {
      const habit = plan.fresh[index];
      return habit && line(habit.name, countOf(wording, 'days', habit.ticks.length));
    }
    case 'tasks': {
      const task = plan.fresh[index];
      return (
        task &&
        line(
          task.title,
          task.project,
          task.dueDay && format.day(task.dueDay),
          task.repeat && format.repeat(task.repeat),
        )
      );
    }
    case 'workouts': {
      const { name = '', day = '', exercises = [] } = plan.fresh[index] ?? {};
      const sets = countOf(wording, 'sets', exercises.flatMap((exercise) => exercise.sets).length);
      return day !== '' && line(name || t('importing.preview.noNote'), format.day(day), sets);
    }
  }
}

export function SkippedRow({ skipped: { line, reason, text } }: { skipped: Skipped }): ReactNode {
  const { t } = useText();
  return (
    <ListRow
      title={text}
      subtitle={
        <Text variant="caption" tone="muted">
          {joinParts(
            line !== null && t('importing.preview.row', { line }),
            t(`importing.skipped.${reason}`),
          )}
        </Text>
      }
    />
  );
}

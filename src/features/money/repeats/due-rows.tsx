import { type Href, router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Tick from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import type { Coming } from '@/data/areas/money/ahead/events';
import { setBillPaid } from '@/data/areas/money/bills';
import type { Content } from '@/data/areas/money/content-columns';
import { titleOf, type Upcoming } from '@/data/areas/money/repeats/views';
import { useAppContext } from '@/data/engine/live/live';
import { minor } from '@/domain/money/amount';
import { directionOf } from '@/domain/money/transactions';
import { useText, type Wording } from '@/i18n';
import type { IconSource } from '@/ui/content/icon';
import { Text } from '@/ui/content/text';
import { IconButton } from '@/ui/controls/button';
import { Card, SectionHeader } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import type { Tone } from '@/ui/theme/tokens';

import { partWords } from '../../shared/instalment-words';
import { billHref, planHref } from '../../shared/navigation';
import { useAction } from '../../shared/use-action';
import { useSteadyRows } from '../../shared/use-steady-rows';
import { PagedRows } from '../paged-rows';

type Names = Pick<Upcoming, 'accounts' | 'categories'>;

export interface Due extends Pick<
  Coming,
  'id' | 'source' | 'dueDay' | 'content' | 'waits' | 'part'
> {
  isExpected?: boolean;
  isSkipped?: boolean;
}

interface Looks {
  title: string;
  icon: IconSource;
  tone: Tone;
  value: string;
  valueTone?: Tone;
}

export function looksOf({ format }: Wording, names: Names, content: Content): Looks {
  const { type, amount, currency, splits } = content;
  const title = titleOf(content, names);
  if (type === 'transfer') {
    const value = format.money(amount, currency);
    return { title, icon: ArrowLeftRight, tone: 'purple', value, valueTone: 'muted' };
  }
  const category = names.categories.find(({ id }) => id === (splits?.[0] ?? content).categoryId);
  const isIncome = directionOf(type) > 0;
  return {
    title,
    icon: category?.icon ?? 'tag',
    tone: category?.color ?? 'gray',
    value: format.money(isIncome ? amount : minor(-amount), currency, { signed: true }),
    valueTone: isIncome ? 'money' : undefined,
  };
}

function statusOf({ t }: Wording, due: Due): string {
  const { source, waits, isExpected, isSkipped, part, content } = due;
  if (source === 'instalment') {
    return partWords(t, part?.number ?? null, content.instalments);
  }
  if (isSkipped) {
    return t('budgets.repeats.skipped');
  }
  if (isExpected || source !== 'repeat') {
    return t(`ahead.status.${source === 'repeat' ? 'expected' : source}`);
  }
  return t(waits ? 'budgets.repeats.toConfirm' : 'budgets.repeats.automatic');
}

function hrefOf({ id, source, part }: Due): Href {
  if (part) {
    return planHref(part.planId);
  }
  return source === 'entry' ? { pathname: '/transaction-form', params: { id } } : billHref(id);
}

interface DueRowsProps {
  title?: string;
  shown: Due[];
  names: Names;
  atFirst?: number;
}

/** Payments to come, each opening its own form. One that is due and waits has a tick. */
export function DueRows({ title, shown, names, atFirst }: DueRowsProps): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const { today } = useAppContext();
  const confirm = useAction(setBillPaid, { message: t('budgets.repeats.posted'), undo: true });
  const { rows, hold, hasLeft } = useSteadyRows(shown, ({ id }) => id);

  function row(due: Due): ReactNode {
    const { id, content, dueDay, waits, isSkipped } = due;
    const looks = looksOf(wording, names, content);
    const day = format.capitalize(format.relativeDay(dueDay, today));
    const tick = dueDay <= today && !isSkipped && waits && (
      <IconButton
        variant="tinted"
        icon={Tick}
        disabled={hasLeft(due)}
        label={t('budgets.repeats.confirmNamed', { title: looks.title, day })}
        onPress={() => {
          hold(due);
          void confirm.run(id, true);
        }}
      />
    );
    const isLate = dueDay < today && !hasLeft(due);
    const when = isLate ? t('ahead.status.overdue', { day }) : day;
    const subtitle = tick ? (
      <Text variant="caption" tone={isLate ? 'danger' : undefined}>
        {`${looks.value} · ${hasLeft(due) ? t('budgets.repeats.posted') : when}`}
      </Text>
    ) : (
      `${day} · ${statusOf(wording, due)}`
    );
    return (
      <ListRow
        key={id}
        testID="occurrence"
        {...looks}
        {...(isSkipped && { tone: 'gray', titleTone: 'muted', valueTone: 'muted' })}
        value={tick ? undefined : looks.value}
        subtitle={subtitle}
        trailing={tick}
        onPress={() => router.push(hrefOf(due))}
      />
    );
  }

  return (
    rows.length > 0 && (
      <>
        {title ? <SectionHeader title={title} /> : null}
        <Card rows>
          <PagedRows items={rows} atFirst={atFirst}>
            {row}
          </PagedRows>
        </Card>
      </>
    )
  );
}

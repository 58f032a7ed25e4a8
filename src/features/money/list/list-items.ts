import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Scale from 'lucide-react-native/icons/scale';
import Split from 'lucide-react-native/icons/split';
import User from 'lucide-react-native/icons/user';

import { isFromBank } from '@/data/areas/money/ledger-tables';
import type { ListedTransaction, TransactionPage } from '@/data/areas/money/ledger/page';
import type { Rule } from '@/data/areas/money/repeats/terms';
import type { Day } from '@/domain/calendar/days';
import { byId } from '@/domain/collections';
import { minor, ZERO } from '@/domain/money/amount';
import type { Currency } from '@/domain/money/currency';
import { rowHeading } from '@/domain/money/filing/wording';
import { claimsOf, isForOthers, ownAmountOf } from '@/domain/money/people/shares';
import { joinParts } from '@/domain/text';
import type { useText } from '@/i18n';
import type { IconSource } from '@/ui/content/icon';
import type { Tone } from '@/ui/theme/tokens';

import { instalmentWords } from '../../shared/instalment-words';
import { accountName, categoryName } from '../../shared/names';
import { personName, sharingWords } from '../people/wording';
import { repeatsWords } from '../repeat-wording';
import { type Mark, type MarkedDay, withMarks } from './marks';

export interface DayItem {
  kind: 'day';
  id: string;
  title: string;
  total: string;
}

export interface RowItem {
  kind: 'row';
  id: string;
  isAdjustment: boolean;
  first: boolean;
  last: boolean;
  title: string;
  subtitle: string;
  icon: IconSource;
  tone: Tone;
  value: string;
  valueTone?: Tone;
  detail?: string;
  /** A mark's own. It opens no transaction, and cannot be selected. */
  onPress?: () => void;
}

export type MarkRow = Mark & Omit<RowItem, 'kind' | 'isAdjustment' | 'first' | 'last'>;

export type ListItem = DayItem | RowItem;

interface Viewpoint {
  text: ReturnType<typeof useText>;
  today: Day;
  base: Currency;
  rules: Rule[];
  /** In one account's history, rows show their effect on that account. */
  accountId?: string;
  /** What stands beside each day's heading, in place of its total. */
  dayFigures?: Record<Day, string>;
  marks?: MarkRow[];
}

/** Words a page for the list: a heading for each day, then its rows. */
export function listItems(
  page: TransactionPage,
  { text, today, base, rules, accountId, dayFigures, marks = [] }: Viewpoint,
): ListItem[] {
  const { t, format } = text;
  const repeats = byId(rules);
  const accounts = byId(page.accounts);
  const categories = byId(page.categories);
  const viewed = accounts.get(accountId ?? '');

  function wordsOf(row: ListedTransaction): Pick<RowItem, 'title' | 'subtitle' | 'icon' | 'tone'> {
    const account = accountName(t, accounts.get(row.accountId));
    const schedule = repeats.get(row.repeatId ?? '')?.schedule;
    const rhythm = schedule && repeatsWords(text, schedule);
    const tags = row.tagIds?.map((id) => (page.labels[id] ? `#${page.labels[id]}` : '')).join(' ');
    if (row.instalmentOfId) {
      const subtitle = joinParts(t('instalments.counted'), !viewed && account);
      return {
        title: row.note ?? t('instalments.title'),
        subtitle,
        icon: CalendarClock,
        tone: 'gray',
      };
    }
    if (row.type === 'adjustment' && row.paidById) {
      const subtitle = personName(page.people, row.paidById);
      return { title: row.note ?? t('people.earlier.title'), subtitle, icon: User, tone: 'purple' };
    }
    if (row.type === 'adjustment') {
      return {
        title: t('money.types.adjustment'),
        subtitle: viewed ? '' : account,
        icon: Scale,
        tone: 'gray',
      };
    }
    if (row.type === 'transfer') {
      const receiver = accountName(t, accounts.get(row.toAccountId ?? ''));
      const route = rhythm && !row.note ? account : `${account} → ${receiver}`;
      return {
        title: row.note ?? t('money.list.transferTo', { account: receiver }),
        subtitle: joinParts(
          rhythm,
          route,
          tags,
          row.sightings !== null && t('matching.sources.mark'),
        ),
        icon: ArrowLeftRight,
        tone: 'purple',
      };
    }
    const sharing = sharingWords(text, row, page.people);
    if (isForOthers(row)) {
      const mark = row.sightings !== null && t('matching.sources.mark');
      const subtitle = joinParts(rhythm, row.note, !viewed && !row.paidById && account, mark);
      return { title: sharing, subtitle, icon: User, tone: 'purple' };
    }
    const filed = (row.splits ?? [row]).map(({ categoryId }) => categories.get(categoryId ?? ''));
    const names = filed.map((category) => categoryName(t, category)).join(' + ');
    const payee = page.labels[row.payeeId ?? ''];
    const { title, aside } = rowHeading({ note: row.note, payee, isFromBank: isFromBank(row) });
    const details = [
      (aside !== payee || page.filter.payeeIds?.length !== 1) && aside,
      row.type === 'refund' && t('money.types.refund'),
      rhythm ?? (title && names),
      instalmentWords(text, row),
      sharing,
      !viewed && !row.paidById && account,
      tags,
      row.sightings !== null && t('matching.sources.mark'),
    ];
    return {
      title: title ?? names,
      subtitle: joinParts(...details),
      icon: row.splits ? Split : (filed[0]?.icon ?? 'tag'),
      tone: filed[0]?.color ?? 'gray',
    };
  }

  function figuresOf(row: ListedTransaction): Pick<RowItem, 'value' | 'valueTone' | 'detail'> {
    if (row.instalmentOfId) {
      return { value: format.money(row.amount, row.currency), valueTone: 'muted' };
    }
    if (row.type === 'adjustment' && row.paidById) {
      const owed = claimsOf(row)[0]?.amount ?? ZERO;
      return { value: format.money(owed, row.currency, { signed: true }), valueTone: 'muted' };
    }
    const isNeutral = row.type === 'transfer' || row.type === 'adjustment' || isForOthers(row);
    const sign = row.accountAmount < 0 || row.type === 'expense' ? -1 : 1;
    const valueTone = isNeutral ? 'muted' : sign > 0 ? 'money' : undefined;
    if (viewed) {
      const effect = row.accountId === viewed.id ? row.accountAmount : (row.toAmount ?? ZERO);
      const detail =
        row.currency === viewed.currency ? undefined : format.money(row.amount, row.currency);
      return { value: format.money(effect, viewed.currency, { signed: true }), valueTone, detail };
    }
    if (row.type === 'transfer') {
      const arrivedIn = accounts.get(row.toAccountId ?? '')?.currency ?? row.currency;
      const detail =
        arrivedIn === row.currency
          ? undefined
          : `→ ${format.money(row.toAmount ?? ZERO, arrivedIn)}`;
      return { value: format.money(row.amount, row.currency), valueTone, detail };
    }
    const inBase =
      row.currency === base || row.baseAmount === null
        ? undefined
        : `≈ ${format.money(row.baseAmount, base)}`;
    return {
      value: format.money(minor(sign * row.amount), row.currency, { signed: true }),
      valueTone,
      detail: inBase,
    };
  }

  /** What a row's figure hides of what was spent. */
  function spentWithin(row: ListedTransaction): Partial<Pick<RowItem, 'value' | 'detail'>> | false {
    const { interest, shares, currency } = row;
    if (interest) {
      const amount = format.money(minor(-interest.amount), interest.currency);
      return { detail: t('loans.interestOf', { amount }) };
    }
    if (!shares || isForOthers(row)) {
      return false;
    }
    const own = ownAmountOf(row);
    // The whole of what another person paid never left the user's money.
    return row.paidById
      ? {
          value: format.money(row.type === 'expense' ? minor(0 - own) : own, currency, {
            signed: true,
          }),
          detail: t('people.share.ofWhole', { amount: format.money(row.amount, currency) }),
        }
      : { detail: t('people.share.yours', { amount: format.money(own, currency) }) };
  }

  function headingOf({ day, net }: MarkedDay<MarkRow>): DayItem {
    const name = format.capitalize(format.relativeDay(day, today));
    const sums = (net && !viewed ? [net, ...net.notConverted] : []).filter(
      ({ amount }) => amount !== 0,
    );
    return {
      kind: 'day',
      id: `day ${day}`,
      title: day > today ? t('money.list.upcoming', { day: name }) : name,
      total:
        dayFigures?.[day] ??
        sums
          .map(({ amount, currency }) => format.money(amount, currency, { signed: true }))
          .join(' · '),
    };
  }

  function contentOf(row: ListedTransaction | MarkRow): Omit<RowItem, 'kind' | 'first' | 'last'> {
    if ('laterIds' in row) {
      const { day: _day, laterIds: _laterIds, ...shown } = row;
      return { ...shown, isAdjustment: false };
    }
    return {
      id: row.id,
      isAdjustment: row.type === 'adjustment',
      ...wordsOf(row),
      ...figuresOf(row),
      ...spentWithin(row),
    };
  }

  return withMarks(page.days, marks).flatMap((group) => [
    headingOf(group),
    ...group.rows.map((row, index): RowItem => ({
      kind: 'row',
      first: index === 0,
      last: index === group.rows.length - 1,
      ...contentOf(row),
    })),
  ]);
}

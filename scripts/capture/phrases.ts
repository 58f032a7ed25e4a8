import { match } from 'ts-pattern';

import type { Day } from '@/domain/calendar/days';
import type { CaptureContext, CapturedEntry, MoneyEntry, Named } from '@/domain/capture/entries';
import { parseLine } from '@/domain/capture/parse-line';
import { parseAmount, toDecimalText } from '@/domain/money/amount';
import { CATEGORY_KEYS, SEED_CATEGORIES, seedCategoryId } from '@/domain/money/categories';
import { SEED_NAMES } from '@/domain/money/names';
import { numberFormats } from '@/i18n/number-formats';

/** A user's records by name alone. */
export interface PhraseSetting {
  locale: string;
  today: Day;
  baseCurrency: string;
  habits?: string[];
  tasks?: string[];
  projects?: string[];
  accounts?: string[];
}

export function contextOf(setting: PhraseSetting): CaptureContext {
  const named = (names: string[] = []): Named[] => names.map((name) => ({ id: name, name }));
  const locale = new Intl.Locale(setting.locale);
  const language = locale.language === 'es' ? 'es' : 'en';
  return {
    today: setting.today,
    language,
    region: locale.region ?? null,
    marks: numberFormats(setting.locale).marks,
    baseCurrency: setting.baseCurrency,
    habits: named(setting.habits),
    tasks: named(setting.tasks),
    projects: named(setting.projects),
    accounts: named(setting.accounts),
    categories: CATEGORY_KEYS.map((key) => ({
      id: seedCategoryId(key),
      name: SEED_NAMES[language][key],
      kind: SEED_CATEGORIES[key].kind,
    })),
    recall: () => null,
  };
}

function describeMoney(entry: MoneyEntry, { marks, baseCurrency }: CaptureContext): object {
  const currency = entry.currency ?? entry.currencyChoices[0] ?? baseCurrency;
  const parsed = parseAmount(entry.amount, currency, marks);
  return {
    ...(entry.kind === 'refund' ? { kind: 'income', refund: true } : { kind: entry.kind }),
    amount: parsed.ok ? toDecimalText({ amount: parsed.value, currency }) : null,
    problem: parsed.ok ? undefined : parsed.problem.code,
    currency: entry.currency,
    category: CATEGORY_KEYS.find((key) => seedCategoryId(key) === entry.categoryId),
    date: entry.day,
    account: entry.accountId ?? undefined,
    toAccount: entry.toAccountId ?? undefined,
    note: entry.note,
  };
}

function describe(entry: CapturedEntry, context: CaptureContext): object {
  return match(entry)
    .with({ kind: 'habit' }, ({ kind, habitId, day, quantity }) => ({
      kind,
      habit: habitId,
      date: day,
      quantity,
    }))
    .with({ kind: 'task' }, ({ dueDay, dueTime, projectId, ...task }) => ({
      ...task,
      due: dueDay,
      time: dueTime,
      project: projectId,
    }))
    .with({ kind: 'task-done' }, ({ kind, taskId }) => ({ kind, title: taskId }))
    .with({ kind: 'workout' }, ({ day, ...workout }) => ({ ...workout, date: day }))
    .otherwise((money) => describeMoney(money, context));
}

/** What the capture sheet would preview, with names in place of ids. */
export function parsePhrase(text: string, context: CaptureContext): object[] {
  return parseLine(text, context).entries.map((entry) => describe(entry, context));
}

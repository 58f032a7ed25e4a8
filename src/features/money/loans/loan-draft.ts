import type { Account, Category } from '@/data/areas/money/lists';
import { findLoan } from '@/data/areas/money/loan-books';
import type { LoanInput } from '@/data/areas/money/loans/actions';
import { isMonthly, repeatInto } from '@/data/areas/money/loans/queries';
import { type ListedRule, upcomingRepeats } from '@/data/areas/money/repeats/views';
import type { Row } from '@/data/engine/schema/rows';
import type { Reader } from '@/data/engine/store/reader';
import { addMonths, type Day } from '@/domain/calendar/days';
import { type NumberMarks, parseDecimal } from '@/domain/decimal';
import { mainAccount } from '@/domain/money/accounts';
import { parseAmount } from '@/domain/money/amount';
import { seedCategoryId } from '@/domain/money/categories';
import type { Currency } from '@/domain/money/currency';
import { ONE_PERCENT, RATE_DECIMALS } from '@/domain/money/loans/terms';
import { saysLoan, shareWord, tellingWords } from '@/domain/money/matching/wording';
import type { Problems } from '@/domain/problems';
import { fold } from '@/domain/text';
import type { NumberFormats } from '@/i18n/number-formats';

const SAYS_MORTGAGE = /mortgage|hipotec|home|house|casa|vivienda|piso/;

/** What the fields of a loan start from. */
export interface LoanStart {
  terms: Row<'loan_terms'> | undefined;
  repeat: ListedRule | undefined;
  hasPayments: boolean;
  /** A month after the last payment or, if that has passed, after today. */
  usualNext: Day;
  /** Monthly expenses, one of which may have stood for the payment. */
  expenses: ListedRule[];
  accounts: Account[];
  categories: Category[];
  today: Day;
}

export async function loanStart(db: Reader, accountId: string): Promise<LoanStart> {
  const [loan, { rules, accounts, categories }, paid] = await Promise.all([
    findLoan(db, accountId),
    upcomingRepeats(db),
    db.rows('transactions', {
      where: 'to_account_id = ?',
      args: [accountId],
      orderBy: 'day desc',
      limit: 1,
    }),
  ]);
  const following = addMonths(paid[0]?.day ?? db.today, 1);
  return {
    terms: loan?.terms.at(-1),
    repeat: repeatInto(rules, accountId),
    hasPayments: paid.length > 0,
    usualNext: following >= db.today ? following : addMonths(db.today, 1),
    expenses: rules.filter((rule) => rule.type === 'expense' && rule.nextOn && isMonthly(rule)),
    accounts,
    categories,
    today: db.today,
  };
}

/** Figures are the text as typed. What is null follows from the rest, until the user chooses. */
export interface LoanDraft {
  yearlyRate: string;
  payment: string;
  payerId: string | null;
  nextOn: Day | null;
  categoryId: string | null;
  replaces: boolean | null;
  isChange: boolean;
}

export function loanDraftOf(
  { terms, repeat, hasPayments }: LoanStart,
  currency: Currency,
  format: NumberFormats,
): LoanDraft {
  const billed = repeat?.nextOn && isMonthly(repeat) && repeat.currency === currency;
  return {
    yearlyRate: terms
      ? String(terms.yearlyRate / ONE_PERCENT).replace('.', format.marks.decimal)
      : '',
    payment: terms ? format.amountInput(billed ? repeat.amount : terms.payment, currency) : '',
    payerId: null,
    nextOn: null,
    categoryId: null,
    replaces: null,
    isChange: Boolean(terms) && hasPayments,
  };
}

export function isBlank({ yearlyRate, payment }: LoanDraft): boolean {
  return (yearlyRate + payment).trim() === '';
}

export interface LoanReading {
  /** The draft's choices, with those that were left open filled in. */
  choices: Omit<LoanInput, 'yearlyRate' | 'payment'> & { nextOn: Day };
  /** The repeating expense that may be this payment. */
  alike: ListedRule | undefined;
  /** Null where a figure cannot be read. */
  input: LoanInput | null;
  problems: Problems;
}

export function readLoan(
  draft: LoanDraft,
  start: LoanStart,
  { name, currency }: Pick<Account, 'name' | 'currency'>,
  marks: NumberMarks,
): LoanReading {
  const typedRate = draft.yearlyRate.replace('%', '').replace(/[.,]/, marks.decimal);
  const rate = parseDecimal(typedRate, RATE_DECIMALS, marks);
  const payment = parseAmount(draft.payment, currency, marks);
  const alike = (start.repeat ? [] : start.expenses).find(
    (rule) => payment.ok && rule.amount === payment.value && rule.currency === currency,
  );
  const isNamedAlike =
    saysLoan(alike?.note ?? null) ||
    shareWord(tellingWords(alike?.note ?? null), tellingWords(name));
  const replaced = (draft.replaces ?? isNamedAlike) ? alike : undefined;
  const repeat = start.repeat ?? replaced;
  const usual = seedCategoryId(SAYS_MORTGAGE.test(fold(name)) ? 'housing' : 'bills');
  const choices = {
    payerId: draft.payerId ?? repeat?.accountId ?? mainAccount(start.accounts)?.id,
    nextOn: draft.nextOn ?? repeat?.nextOn ?? start.usualNext,
    categoryId: draft.categoryId ?? start.terms?.categoryId ?? replaced?.categoryId ?? usual,
    replacesId: replaced?.id,
    changedOn: draft.isChange ? start.today : null,
  };
  return {
    choices,
    alike,
    input:
      rate.ok && payment.ok ? { ...choices, yearlyRate: rate.value, payment: payment.value } : null,
    problems: {
      ...(!rate.ok && { yearlyRate: rate.problem }),
      ...(!payment.ok && { payment: payment.problem }),
    },
  };
}

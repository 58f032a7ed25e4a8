import type { Minor } from '@/domain/money/amount';
import { type Currency, exponentOf } from '@/domain/money/currency';
import type { Wording } from '@/i18n';

const SCALES = [
  [1e6, 'M'],
  [1e3, 'k'],
] as const;

/** Short enough for a chart's label: 840, 1.7k, 2.4M. */
export function briefAmount({ format }: Wording, amount: Minor, currency: Currency): string {
  const units = amount / 10 ** exponentOf(currency);
  const [scale, suffix] = SCALES.find(([least]) => Math.abs(units) >= least) ?? [1, ''];
  return `${format.number(units / scale, suffix && Math.abs(units / scale) < 100 ? 1 : 0)}${suffix}`;
}

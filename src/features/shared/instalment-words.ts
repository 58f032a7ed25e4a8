import type { Money } from '@/domain/money/amount';
import { partSizes } from '@/domain/money/instalments/parts';
import { countLeft, type Instalments } from '@/domain/money/instalments/terms';
import type { Wording } from '@/i18n';

/** "12 × $100.00", for the instalments that were left when it was entered. */
export function instalmentWords(
  { t, format }: Wording,
  { amount, currency, instalments }: Money & { instalments?: Instalments | null },
): string | null {
  if (!instalments) {
    return null;
  }
  const times = countLeft(instalments);
  const each = format.money(partSizes(amount, times).each, currency);
  return t('instalments.timesEach', { times, each });
}

export function partWords(
  t: Wording['t'],
  number: number | null,
  terms: Instalments | null,
): string {
  return number && terms
    ? t('instalments.numberOf', { number, total: terms.count })
    : t('instalments.broughtForward');
}

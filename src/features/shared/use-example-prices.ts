import { useAppContext } from '@/data/engine/live/live';
import type { Currency } from '@/domain/money/currency';
import { type ExamplePrice, examplePrices } from '@/domain/money/example-prices';
import { useText } from '@/i18n';

/** The parameters of an example line, such as `{{coffee}}`, as they would be typed. */
export function useExamplePrices(currency?: Currency): Record<ExamplePrice, string> {
  const { decimal } = useText().format.marks;
  const { baseCurrency } = useAppContext().settings;
  const typed = examplePrices(currency ?? baseCurrency).map(([name, price]) => [
    name,
    Number.isInteger(price) ? String(price) : price.toFixed(2).replace('.', decimal),
  ]);
  return Object.fromEntries(typed) as Record<ExamplePrice, string>;
}

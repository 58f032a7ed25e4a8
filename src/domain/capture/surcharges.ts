import type { Line } from './line';
import { readNumber } from './numbers';
import type { Found } from './phrases';

function readPercent(line: Line, index: number): Found<number> | null {
  const number = readNumber(line, index);
  const sign = number && line.find('measure', number.end);
  return number && sign?.value === 'percent' ? { value: number.value, end: sign.end } : null;
}

/** The percent of "plus 18% tip", "con propina del 10%" or "+ 21% IVA". */
export function readSurcharge(line: Line, index: number): Found<number> | null {
  if (!line.mentions('measure', 'percent')) {
    return null;
  }
  const plus = line.find('plus', index);
  const start = line.skip('one', plus?.end ?? index);
  const nounBefore = line.find('surcharge', start);
  const percent = readPercent(
    line,
    nounBefore ? line.skip('surchargeGlue', nounBefore.end) : line.skip('dayArticle', start),
  );
  const nounAfter = percent && line.find('surcharge', line.skip('surchargeGlue', percent.end));
  const isNamed =
    nounBefore ?? nounAfter ?? (plus?.value === 'certain' && percent?.end === line.words.length);
  return percent && isNamed && !line.mentions('included')
    ? { value: percent.value, end: (nounAfter ?? percent).end }
    : null;
}

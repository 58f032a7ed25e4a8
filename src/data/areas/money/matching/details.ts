import { DETAIL_COLUMNS, type Details } from '../content-columns';

const KEYS = Object.keys(DETAIL_COLUMNS) as (keyof Details)[];

/** Each detail, such as the note, as the first of these to give it did. */
export function detailsAmong(...tellings: Partial<Details>[]): Details {
  const details: Record<string, unknown> = {};
  for (const key of KEYS) {
    const values = tellings.map((told) => told[key] ?? null).filter((value) => value !== null);
    const isFlag = DETAIL_COLUMNS[key].storage === 'boolean';
    details[key] = isFlag ? values.some(Boolean) : (values[0] ?? null);
  }
  return details as Details;
}

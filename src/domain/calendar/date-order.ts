const MONTH_FIRST_REGIONS = ['US', 'PR', 'PH', 'CA'];

/** Whether people in this ISO 3166 region write 3/1 for the first of March. */
export function writesMonthFirst(region: string | null): boolean {
  return MONTH_FIRST_REGIONS.includes(region ?? '');
}

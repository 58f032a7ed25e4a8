import type { WeekStart } from './calendar/days';
import { CURRENCIES, type Currency } from './money/currency';

/** A currency's code begins with its country's, except here. */
const REGIONS_BY_CURRENCY: Record<Currency, string> = {
  EUR: 'AD AT AX BE BG CY DE EA EE ES FI FR GF GP GR HR IC IE IT LT LU LV MC ME MQ MT NL PT RE SI SK SM VA XK YT',
  USD: 'US AS BQ EC FM GU MH MP PA PR PW SV TC TL VG VI',
  GBP: 'GG IM JE',
  CHF: 'CH LI',
  CLP: 'CL',
  CUP: 'CU',
  UYU: 'UY',
  VES: 'VE',
  DKK: 'FO GL',
  AUD: 'KI NR TV',
  XAF: 'CF CG CM GA GQ TD',
  XOF: 'BF BJ CI GW ML NE SN TG',
  XCD: 'AG AI DM GD KN LC MS VC',
  XPF: 'NC PF WF',
};

/** From Unicode CLDR's week data. */
const SUNDAY_REGIONS =
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW US VE VI WS YE ZA ZW';
const POUND_REGIONS = 'US PR LR';

export interface RegionDefaults {
  baseCurrency: Currency;
  weekStart: WeekStart;
  weightUnit: 'kg' | 'lb';
}

/** What people in a region, such as `MX`, most likely use. */
export function regionDefaults(region: string | null): RegionDefaults {
  const within = (regions: string): boolean =>
    region !== null && regions.split(' ').includes(region);
  const listed = Object.entries(REGIONS_BY_CURRENCY).find(([, regions]) => within(regions))?.[0];
  return {
    baseCurrency: listed ?? CURRENCIES.find((code) => code.slice(0, 2) === region) ?? 'USD',
    weekStart: within(SUNDAY_REGIONS) ? 'sunday' : 'monday',
    weightUnit: within(POUND_REGIONS) ? 'lb' : 'kg',
  };
}

import ChartColumn from 'lucide-react-native/icons/chart-column';

/** The reports that have a screen of their own, at `/report?kind=`. */
export const REPORTS = {
  months: { title: 'byMonth', icon: ChartColumn, isPro: false },
  currencies: { title: 'byCurrency', icon: 'coins', isPro: true },
  exchange: { title: 'exchange', icon: 'trending-up', isPro: true },
} as const;

export type ReportKind = keyof typeof REPORTS;
export const REPORT_KINDS = Object.keys(REPORTS) as ReportKind[];

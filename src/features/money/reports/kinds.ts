import ChartColumn from 'lucide-react-native/icons/chart-column';
import Hash from 'lucide-react-native/icons/hash';
import Store from 'lucide-react-native/icons/store';

/** The reports that have a screen of their own, at `/report?kind=`. */
export const REPORTS = {
  payee: { title: 'byPayee', icon: Store, isPro: false },
  tag: { title: 'byTag', icon: Hash, isPro: false },
  months: { title: 'byMonth', icon: ChartColumn, isPro: false },
  currencies: { title: 'byCurrency', icon: 'coins', isPro: true },
  exchange: { title: 'exchange', icon: 'trending-up', isPro: true },
} as const;

export type ReportKind = keyof typeof REPORTS;
export const REPORT_KINDS = Object.keys(REPORTS) as ReportKind[];

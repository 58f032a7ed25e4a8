export { ReportScreen as default } from '@/features/money/reports/report-screen';

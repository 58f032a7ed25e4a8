export { FilingScreen as default } from '@/features/money/filing/filing-screen';

export { RatesScreen as default } from '@/features/money/rates/rates-screen';

export { RateFormScreen as default } from '@/features/money/rates/rate-form';

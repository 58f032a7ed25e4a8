export { PayeeScreen as default } from '@/features/money/payees/label-screen';

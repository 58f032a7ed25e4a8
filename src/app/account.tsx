export { AccountScreen as default } from '@/features/money/accounts/account-screen';

export { AccountsScreen as default } from '@/features/money/accounts/accounts-screen';

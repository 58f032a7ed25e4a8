export { AccountFormScreen as default } from '@/features/money/accounts/account-form';

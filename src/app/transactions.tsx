export { MoneySearchScreen as default } from '@/features/money/list/search-screen';

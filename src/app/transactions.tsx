export { SearchScreen as default } from '@/features/money/list/search-screen';

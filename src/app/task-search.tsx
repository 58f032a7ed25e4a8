export { SearchScreen as default } from '@/features/tasks/lists/search-screen';

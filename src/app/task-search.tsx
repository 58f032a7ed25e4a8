export { TaskSearchScreen as default } from '@/features/tasks/lists/search-screen';

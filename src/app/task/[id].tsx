export { TaskScreen as default } from '@/features/tasks/editor/task-screen';

export { NewTaskScreen as default } from '@/features/tasks/editor/task-screen';

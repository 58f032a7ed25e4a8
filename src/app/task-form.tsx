export { TaskFormScreen as default } from '@/features/tasks/editor/task-screen';

export { PostponeSheet as default } from '@/features/tasks/postpone/postpone-sheet';

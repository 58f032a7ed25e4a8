export { EmptyTab as default } from '@/features/shell/empty-tab';

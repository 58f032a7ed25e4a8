export { CopiesScreen as default } from '@/features/backup/copies-screen';

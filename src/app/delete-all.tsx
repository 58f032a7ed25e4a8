export { DeleteAllScreen as default } from '@/features/backup/delete-all-screen';

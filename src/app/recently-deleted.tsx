export { DeletedScreen as default } from '@/features/backup/deleted-screen';

export { ArchiveScreen as default } from '@/features/habits/list/archive-screen';

export { ArchiveScreen as default } from '@/features/habits/archive-screen';

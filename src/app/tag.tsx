export { TagScreen as default } from '@/features/tags/tag-screen';

export { EntryScreen as default } from '@/features/money/entry/entry-screen';

export { UnfiledScreen as default } from '@/features/money/rules/unfiled-screen';

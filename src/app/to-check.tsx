export { ToCheckScreen as default } from '@/features/money/matching/to-check-screen';

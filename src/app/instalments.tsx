export { InstalmentsScreen as default } from '@/features/money/instalments/instalments-screen';

export { HomeLayoutScreen as default } from '@/features/home/layout-screen';

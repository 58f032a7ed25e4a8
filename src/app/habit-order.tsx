export { OrderScreen as default } from '@/features/habits/order-screen';

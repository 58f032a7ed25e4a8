export { OrderScreen as default } from '@/features/tasks/order-screen';

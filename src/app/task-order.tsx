export { TaskOrderScreen as default } from '@/features/tasks/order-screen';

export { HabitOrderScreen as default } from '@/features/habits/list/order-screen';

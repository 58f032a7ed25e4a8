export { HabitOrderScreen as default } from '@/features/habits/order-screen';

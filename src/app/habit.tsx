export { HabitScreen as default } from '@/features/habits/page/habit-screen';

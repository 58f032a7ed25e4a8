export { HabitScreen as default } from '@/features/habits/habit-screen';

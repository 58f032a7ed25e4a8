export { HabitFormScreen as default } from '@/features/habits/habit-form';

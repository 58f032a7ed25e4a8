export { HabitFormScreen as default } from '@/features/habits/form/habit-form';

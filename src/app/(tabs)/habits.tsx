export { HabitsScreen as default } from '@/features/habits/habits-screen';

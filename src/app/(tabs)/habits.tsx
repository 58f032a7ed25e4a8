export { HabitsScreen as default } from '@/features/habits/list/habits-screen';

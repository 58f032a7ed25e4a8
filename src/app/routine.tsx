export { RoutineScreen as default } from '@/features/habits/routines/routine-screen';

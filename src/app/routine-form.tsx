export { RoutineFormScreen as default } from '@/features/habits/routines/routine-form';

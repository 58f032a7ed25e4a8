export { HabitsCard } from './home/habits-card';
export { RoutinesCard } from './routines/routines-card';

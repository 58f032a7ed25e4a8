export { HabitsCard } from './habits-card';

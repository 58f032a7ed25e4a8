export { WorkoutScreen as default } from '@/features/workouts/summary/workout-screen';

export { WorkoutFormScreen as default } from '@/features/workouts/workout-form';

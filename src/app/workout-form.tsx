export { WorkoutForm as default } from '@/features/workouts/workout-form';

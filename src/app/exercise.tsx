export { ExerciseScreen as default } from '@/features/workouts/exercise-screen';

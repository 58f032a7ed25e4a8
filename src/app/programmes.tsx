export { ProgrammesScreen as default } from '@/features/workouts/programmes/programmes-screen';

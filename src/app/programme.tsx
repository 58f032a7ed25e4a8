export { ProgrammeScreen as default } from '@/features/workouts/programmes/programme-screen';

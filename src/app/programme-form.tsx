export { ProgrammeFormScreen as default } from '@/features/workouts/programmes/programme-form';

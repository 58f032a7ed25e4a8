export { ReadingFormScreen as default } from '@/features/workouts/body/reading-form';

export { BodyScreen as default } from '@/features/workouts/body/body-screen';

export { PlatesScreen as default } from '@/features/workouts/plates/plates-screen';

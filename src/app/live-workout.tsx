export { LiveScreen as default } from '@/features/workouts/live-screen';

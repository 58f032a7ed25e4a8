export { CatchUpScreen as default } from '@/features/catch-up/catch-up-screen';

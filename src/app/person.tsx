export { PersonScreen as default } from '@/features/money/people/person-screen';

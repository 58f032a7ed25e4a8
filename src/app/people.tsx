export { PeopleScreen as default } from '@/features/money/people/people-screen';

export { ActiveChoiceScreen as default } from '@/features/plans/active-choice-screen';

export { PlanScreen as default } from '@/features/money/instalments/plan-screen';

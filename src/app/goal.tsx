export { GoalScreen as default } from '@/features/money/goals/goal-screen';

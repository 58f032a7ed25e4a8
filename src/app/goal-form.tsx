export { GoalFormScreen as default } from '@/features/money/goals/goal-form';

export { PlannerScreen as default } from '@/features/tasks/planner/planner-screen';

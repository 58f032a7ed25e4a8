export { PlanWeekScreen as default } from '@/features/tasks/week-walk/walk-screen';

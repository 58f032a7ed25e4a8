export { TasksCard } from './tasks-card';
export { TaggedTasks } from './tagged-tasks';

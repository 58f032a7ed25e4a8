export { ProjectScreen as default } from '@/features/tasks/projects/project-screen';

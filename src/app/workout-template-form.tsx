export { TemplateForm as default } from '@/features/workouts/template-form';

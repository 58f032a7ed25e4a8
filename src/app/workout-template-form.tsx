export { TemplateFormScreen as default } from '@/features/workouts/template-form';

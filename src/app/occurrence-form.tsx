export { OccurrenceFormScreen as default } from '@/features/money/repeats/occurrence-form';

export { RepeatFormScreen as default } from '@/features/money/repeats/repeat-form';

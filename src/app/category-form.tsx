export { CategoryFormScreen as default } from '@/features/money/categories/category-form';

export { CategoriesScreen as default } from '@/features/money/categories/categories-screen';

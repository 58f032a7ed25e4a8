export { BudgetFormScreen as default } from '@/features/money/budgets/budget-form';

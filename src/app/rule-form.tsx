export { RuleFormScreen as default } from '@/features/money/rules/rule-form';

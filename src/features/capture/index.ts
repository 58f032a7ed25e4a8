export { useQuickActions } from './use-quick-actions';

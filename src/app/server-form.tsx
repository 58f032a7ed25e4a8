export { ServerFormScreen as default } from '@/features/account/server-form';

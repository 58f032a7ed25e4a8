export { EmailFormScreen as default } from '@/features/account/email-form';

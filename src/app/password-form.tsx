export { PasswordFormScreen as default } from '@/features/account/profile-forms';

export { HandleFormScreen as default } from '@/features/account/profile-forms';

export { SharedScreen as default } from '@/features/sharing/shared-screen';

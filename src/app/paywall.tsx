export { PaywallScreen as default } from '@/features/plans/paywall-screen';

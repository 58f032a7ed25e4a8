export { SubscriptionsScreen as default } from '@/features/money/subscriptions/subscriptions-screen';

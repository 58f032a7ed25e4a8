export { AccountRow } from './account-row';
export { OnlineServices } from './online-services';
export { ServerRow } from './server-row';

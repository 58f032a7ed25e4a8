import { whenSignedIn } from '../shared/when-signed-in';

export { ActiveChoiceRow, PlanRow } from './plan-rows';

export const LapseNotice = whenSignedIn(async () => (await import('./lapse-notice')).LapseNotice);

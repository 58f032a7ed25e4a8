import { whenSignedIn } from '../shared/when-signed-in';

export const LeagueResult = whenSignedIn(async () => (await import('./result-sheet')).ResultSheet);

import { whenSignedIn } from '../shared/when-signed-in';

export const FriendNews = whenSignedIn(async () => (await import('./news')).FriendNews);

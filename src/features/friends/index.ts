import { whenSignedIn } from '../shared/when-signed-in';

export const FriendNews = whenSignedIn(async () => (await import('./for-home')).FriendNews);

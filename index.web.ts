import 'expo-router/entry';
import { useSession } from './src/features/shared/session';
import { manageChunks } from './src/platform/lifecycle/chunks.web';
import { keepOffline } from './src/platform/lifecycle/offline.web';

// Naming the layouts and the first screens here puts them in the first download, with no second trip.
require.context('./src/app', true, /(^\.|\))\/(_layout|index)\.tsx$/);

if (!__DEV__) {
  manageChunks(
    new Promise((resolve) => useSession.subscribe(({ status }) => status === 'open' && resolve())),
  );
  void keepOffline();
}

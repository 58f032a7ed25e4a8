import { Platform, Share } from 'react-native';

import { shareFile } from './share-file';

test('a share sheet that was closed never counts as a saved file', async () => {
  const share = () => shareFile('life.zip', new Uint8Array(1), 'application/zip');
  jest
    .spyOn(Share, 'share')
    .mockResolvedValueOnce({ action: Share.dismissedAction })
    .mockResolvedValueOnce({ action: Share.sharedAction });
  expect([await share(), await share()]).toEqual(
    Platform.OS === 'ios' ? ['cancelled', 'shared'] : ['unknown', 'unknown'],
  );
});

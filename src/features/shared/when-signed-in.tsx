import { type ComponentType, type ReactNode, useEffect, useState } from 'react';

import { useLive } from '@/data/engine/live/live';
import { whenQuiet } from '@/data/engine/live/result-batches';
import { type Account, signedInAccount } from '@/data/online/api/owner';

type Loaded = ComponentType<{ account: Account }>;

/** A component whose code loads once someone is signed in and the screen has its figures. It starts afresh for each account. */
export function whenSignedIn(load: () => Promise<Loaded>): () => ReactNode {
  return function WhenSignedIn() {
    const account = useLive(signedInAccount);
    const [loaded, setLoaded] = useState<{ Component: Loaded }>();
    useEffect(() => {
      if (account && !loaded) {
        whenQuiet()
          .then(load)
          .then((Component) => setLoaded({ Component }), console.error);
      }
    }, [account, loaded]);
    return account && loaded ? <loaded.Component key={account.userId} account={account} /> : null;
  };
}

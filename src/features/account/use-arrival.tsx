import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { type ReactNode, useState } from 'react';

import { beginSession, otherOwner } from '@/data/online/account/session';
import type { Wire } from '@/data/online/api/contract';
import type { Account } from '@/data/online/api/owner';
import type { Server } from '@/data/online/api/server';
import { parkXp, xpToPark } from '@/data/online/outbox/parked';
import { useText } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { EmptyState } from '@/ui/layout/notice';
import { Screen } from '@/ui/layout/screen';
import { confirm, showToast } from '@/ui/overlays/overlays';

import { eraseDevice } from '../shared/erase-device';
import { serverOf, useServer } from '../shared/server';
import { useRequest } from '../shared/use-request';

interface Waiting {
  session: Wire<'Session'>;
  owner: Account;
}

interface OwnerQuestionProps extends Waiting {
  onKeep: (server: Server) => Promise<void>;
  onCancel: () => void;
}

function OwnerQuestion({ session, owner, onKeep, onCancel }: OwnerQuestionProps): ReactNode {
  const { t } = useText();
  const server = useServer();
  const keep = useRequest(onKeep, { toast: true });
  const names = { owner: owner.handle, handle: session.profile.handle };

  async function erase(): Promise<void> {
    const unsent = await server.store.read(xpToPark);
    const body = owner.status === 'deleted' ? 'eraseDeletedBody' : 'eraseBody';
    const xpWaits = unsent[owner.userId]?.length ? ` ${t('online.owner.xpWaits', names)}` : '';
    const sure = await confirm({
      title: t('online.owner.eraseTitle'),
      message: t(`online.owner.${body}`, names) + xpWaits,
      confirmLabel: t('online.owner.eraseConfirm'),
      destructive: true,
    });
    if (sure) {
      await eraseDevice(async (store) => {
        await serverOf(store).save(parkXp, unsent);
        await beginSession(serverOf(store), session);
      });
    }
  }

  const footer = (
    <>
      <Button label={t('online.owner.keep')} busy={keep.busy} onPress={() => void keep.run()} />
      <Button label={t('online.owner.erase')} variant="tinted" tone="danger" onPress={erase} />
    </>
  );
  return (
    <Screen accent="xp" onClose={onCancel} footer={footer}>
      <EmptyState
        icon={ArrowLeftRight}
        title={t('online.owner.title', names)}
        text={t('online.owner.body', names)}
      />
    </Screen>
  );
}

interface Arrival {
  /** Takes a session that the server has just given. */
  arrive: (session: Wire<'Session'>) => Promise<void>;
  /** Shown in the form's place while the device's data is someone else's. */
  question: ReactNode;
}

export function useArrival(onSignedIn: () => void): Arrival {
  const { t } = useText();
  const server = useServer();
  const [waiting, setWaiting] = useState<Waiting | null>(null);

  async function begin(session: Wire<'Session'>): Promise<void> {
    await beginSession(server, session);
    showToast(t('online.account.signedInAs', { handle: session.profile.handle }));
    onSignedIn();
  }

  return {
    async arrive(session) {
      const owner = await otherOwner(server, session);
      return owner ? setWaiting({ session, owner }) : begin(session);
    },
    question: waiting && (
      <OwnerQuestion
        {...waiting}
        onKeep={() => begin(waiting.session)}
        onCancel={() => {
          void server.revoke(waiting.session.tokens);
          setWaiting(null);
        }}
      />
    ),
  };
}

import { router, useFocusEffect } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { Linking } from 'react-native';

import { useAppContext } from '@/data/engine/live/live';
import { refreshPlan, startCheckout, startTrial } from '@/data/online/account/billing';
import type { Wire } from '@/data/online/api/contract';
import { failedWith } from '@/data/online/api/failure';
import { signedInAccount } from '@/data/online/api/owner';
import type { Server } from '@/data/online/api/server';
import { useText } from '@/i18n';
import { haptic } from '@/platform/feedback/haptics';
import { showToast } from '@/ui/overlays/overlays';
import { useLatest } from '@/ui/use-latest';

import { goBack } from '../shared/navigation';
import { openSignIn } from '../shared/online-parts';
import { useServer } from '../shared/server';
import { type Refresh, useRefresh, useRequest } from '../shared/use-request';

const WHILE_PAYING_MS = 3000;

export type Period = Wire<'CheckoutRequest'>['period'];
type Wish = 'trial' | Period;

export interface Upgrade {
  offer: Refresh<Wire<'Offer'>>;
  choose: (wish: Wish) => void;
  busyWith: Wish | null;
  error: string | undefined;
  /** Set while the user may be paying in the browser. */
  paymentPage: string | null;
}

async function readOfferAndPlan(server: Server): Promise<Wire<'Offer'>> {
  const [offer] = await Promise.all([
    server.callPublic('get /billing/offer'),
    server.store.read(signedInAccount).then((account) => account && refreshPlan(server)),
  ]);
  return offer;
}

/** Carries a wish for Pro through sign-up and payment, then closes the paywall over what the user was doing. */
export function useUpgrade(): Upgrade {
  const { t } = useText();
  const server = useServer();
  const { plan } = useAppContext();
  /** Taken up again on coming back from signing in, or from confirming the address. */
  const putOff = useRef<{ wanted: Wish; needsCode: boolean } | null>(null);
  const [wish, setWish] = useState<Wish | null>(null);
  const [paymentPage, setPaymentPage] = useState<string | null>(null);
  const offer = useRefresh('offer', readOfferAndPlan, paymentPage ? WHILE_PAYING_MS : undefined);

  const grant = useRequest(async (_, wanted: Wish) => {
    setWish(wanted);
    // Signing in may have brought a plan with it.
    if (server.store.context.plan === 'pro') {
      return;
    }
    if (wanted !== 'trial') {
      const page = await startCheckout(server, wanted);
      setPaymentPage(page);
      await Linking.openURL(page);
    } else if (server.store.context.plan === 'free') {
      await startTrial(server).catch((error: unknown) => {
        if (!failedWith(error, 'email_not_confirmed')) {
          throw error;
        }
        putOff.current = { wanted, needsCode: true };
        router.push('/email-form?mode=confirm');
      });
    }
  });

  async function choose(wanted: Wish): Promise<void> {
    if (await server.store.read(signedInAccount)) {
      await grant.run(wanted);
    } else {
      putOff.current = { wanted, needsCode: false };
      openSignIn('up');
    }
  }

  async function takeUpAgain(): Promise<void> {
    const step = putOff.current;
    putOff.current = null;
    const account = step && (await server.store.read(signedInAccount));
    if (step && account && !(step.needsCode && account.emailNeeds)) {
      await grant.run(step.wanted);
    }
  }

  useFocusEffect(useLatest(() => void takeUpAgain()));

  const granted = wish !== null && (plan === 'pro' || (plan === 'trial' && wish === 'trial'));
  const finish = useLatest(() => {
    haptic('success');
    showToast(t(plan === 'trial' ? 'online.plan.trialStarted' : 'plans.active'));
    goBack();
  });
  useEffect(() => (granted ? finish() : undefined), [granted, finish]);

  return {
    offer,
    choose: (wanted) => void choose(wanted),
    busyWith: grant.busy ? wish : null,
    error: grant.errors.form,
    paymentPage,
  };
}

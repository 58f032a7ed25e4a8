import type { Wire } from '../api/contract';
import { failedWith } from '../api/failure';
import type { Server } from '../api/server';
import { keepPlan } from './plan-status';

export async function refreshPlan(server: Server): Promise<void> {
  await server.save(keepPlan, await server.call('get /billing/plan'));
}

/** These refusals mean that the plan changed on another device, or that a reply was lost. */
async function catchUp(server: Server, error: unknown): Promise<never> {
  if (
    failedWith(
      error,
      'trial_already_used',
      'already_subscribed',
      'nothing_to_cancel',
      'nothing_to_resume',
      'payment_pending',
    )
  ) {
    await refreshPlan(server);
  }
  throw error;
}

export async function startTrial(server: Server): Promise<void> {
  const plan = await server.call('post /billing/trial').catch((error) => catchUp(server, error));
  await server.save(keepPlan, plan);
}

export async function cancelPlan(server: Server): Promise<void> {
  const plan = await server.call('post /billing/cancel').catch((error) => catchUp(server, error));
  await server.save(keepPlan, plan);
}

export async function resumePlan(server: Server): Promise<void> {
  const plan = await server.call('post /billing/resume').catch((error) => catchUp(server, error));
  await server.save(keepPlan, plan);
}

/** The address of the payment page. Only the provider's word to the server activates the plan. */
export async function startCheckout(
  server: Server,
  period: Wire<'CheckoutRequest'>['period'],
): Promise<string> {
  const { url } = await server
    .call('post /billing/checkout', { json: { period } })
    .catch((error) => catchUp(server, error));
  return url;
}

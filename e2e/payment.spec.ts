import { submitSignIn } from './support/account';
import { test } from './support/backend';
import { expect, expectAccessible } from './support/fixtures';
import { button } from './support/locators';

test.use({ takesPayments: true });

test('a plan is paid for, starts on the webhook, is cancelled, and runs to its end', async ({
  app,
  page,
  context,
  backend,
}) => {
  await backend.signUp('ana');
  await app.open({ path: '/settings', realClock: true });
  await button(page, /^Free plan/).click();
  await page.getByRole('radio', { name: /^Monthly/ }).click();
  await expectAccessible(page);
  await button(page, 'Subscribe monthly').click();
  await page.getByRole('tab', { name: 'Sign in' }).click();
  const opened = context.waitForEvent('page');
  await submitSignIn(page, 'ana');
  const stripe = await opened;
  await expect(page.getByText(/^Finish paying in your browser/)).toBeVisible();
  expect(await backend.sql('select plan from profiles')).toBe('free');
  await button(stripe, 'Pay').click();
  await expect(stripe.getByText('The webhook answered 204')).toBeVisible();
  await stripe.close();

  await expect(button(page, /^Pro monthly Renews on/)).toBeVisible();

  // A renewal whose news never came is found by the next look at the plan.
  await backend.sql("update subscriptions set ends_at = now() - interval '2 days'");
  await page.reload();
  await expect.poll(() => backend.sql('select ends_at > now() from subscriptions')).toBe('t');
  await button(page, /^Pro monthly Renews on/).click();
  await button(page, 'Cancel subscription').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel subscription' }).click();
  await expect(page.getByText(/^Cancelled\. Yours until/).last()).toBeVisible();
  expect(await backend.sql('select source, cancelled from subscriptions')).toBe('stripe|t');

  // Running the jobs would ask Stripe, whose clock has not moved.
  await backend.sql("update subscriptions set ends_at = now() - interval '1 hour'");
  await page.goto('/');
  await expect(page.getByText('Pro has ended')).toBeVisible();
  await button(page, 'Got it').click();
  await expect(page.getByText('Pro has ended')).toHaveCount(0);
});

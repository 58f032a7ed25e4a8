import type { Action } from '@/data/engine/store/change';
import type { Store } from '@/data/engine/store/store';
import type { Secrets } from '@/platform/security/secret-names';

import type { InputArguments, Reply, Route, Wire } from './contract';
import { ApiFailure, failedWith } from './failure';
import { expireAccount, signedInAccount } from './owner';
import { type AnyInput, readJson, send } from './transport';

export type Unavailable = 'no_server' | 'sample_data';
export type Address = { url: string } | { unavailable: Unavailable };

interface HeldTokens extends Wire<'Tokens'> {
  userId: string;
}

/** The server as one database sees it. Every call that fails throws an `ApiFailure`. */
export class Server {
  readonly store: Store;
  /** Why no call can be made, if none can. */
  readonly unavailable: Unavailable | null;
  private readonly url: string;
  private readonly secrets: Secrets;
  private renewal: Promise<HeldTokens> | null = null;

  constructor(store: Store, address: Address, secrets: Secrets) {
    this.store = store;
    this.unavailable = 'url' in address ? null : address.unavailable;
    this.url = 'url' in address ? address.url.replace(/\/+$/, '') : '';
    this.secrets = secrets;
  }

  /** Sends no token. */
  async callPublic<Name extends Route>(
    route: Name,
    ...[input]: InputArguments<Name>
  ): Promise<Reply<Name>> {
    this.requireAddress();
    return readJson(await send(this.url, route, (input ?? {}) as AnyInput));
  }

  async call<Name extends Route>(
    route: Name,
    ...input: InputArguments<Name>
  ): Promise<Reply<Name>> {
    return readJson(await this.request(route, ...input));
  }

  /** `call` for a reply that is not JSON. A refused token is renewed once; then the user signs in. */
  async request<Name extends Route>(
    route: Name,
    ...[input]: InputArguments<Name>
  ): Promise<Response> {
    this.requireAddress();
    const attempt = ({ accessToken }: HeldTokens): Promise<Response> =>
      send(this.url, route, (input ?? {}) as AnyInput, accessToken);
    const tokens = await this.requireTokens();
    const response = await attempt(tokens).catch(async (error: unknown) => {
      if (!failedWith(error, 'unauthorized')) {
        throw error;
      }
      const renewed = await this.renew(tokens);
      return attempt(renewed).catch((again: unknown) => this.expireIfRefused(again, renewed));
    });
    // A reply for someone who has signed out meanwhile must not be kept.
    await this.requireTokens(tokens.userId);
    return response;
  }

  /** Runs an action that keeps a reply, and throws if the database fails it. */
  async save<Args extends unknown[], Value>(
    action: Action<Args, Value>,
    ...args: Args
  ): Promise<Value> {
    const outcome = await this.store.run(action, ...args);
    if (!outcome.ok) {
      throw new Error('The reply could not be saved', { cause: outcome.refusal });
    }
    return outcome.value;
  }

  keepTokens(userId: string, tokens: Wire<'Tokens'>): Promise<void> {
    this.requireAddress();
    return this.secrets.write('tokens', JSON.stringify({ ...tokens, userId }));
  }

  /** Returns the tokens that were held. */
  async forgetTokens(): Promise<Wire<'Tokens'> | null> {
    this.requireAddress();
    const tokens = await this.readTokens();
    await this.secrets.remove('tokens');
    return tokens;
  }

  private requireAddress(): void {
    if (this.unavailable) {
      throw new ApiFailure(this.unavailable);
    }
  }

  private async readTokens(): Promise<HeldTokens | null> {
    return JSON.parse((await this.secrets.read('tokens')) ?? 'null') as HeldTokens | null;
  }

  /** A keychain outlives an uninstall and a phone's backup leaves it out, so both must agree. */
  private async requireTokens(userId?: string): Promise<HeldTokens> {
    const account = await this.store.read(signedInAccount);
    if (!account || (userId && account.userId !== userId)) {
      throw new ApiFailure('signed_out');
    }
    const tokens = await this.readTokens();
    if (tokens?.userId !== account.userId) {
      await this.save(expireAccount, account.userId);
      throw new ApiFailure('signed_out');
    }
    return tokens;
  }

  /** A refresh token is spent by its use, so calls that are refused together share one renewal. */
  private renew(refused: HeldTokens): Promise<HeldTokens> {
    this.renewal ??= this.exchange(refused).finally(() => {
      this.renewal = null;
    });
    return this.renewal;
  }

  private async exchange({ userId, refreshToken }: HeldTokens): Promise<HeldTokens> {
    const held = await this.requireTokens(userId);
    if (held.refreshToken !== refreshToken) {
      return held;
    }
    const fresh = await this.callPublic('post /auth/refresh', { json: { refreshToken } }).catch(
      (error: unknown) => this.expireIfRefused(error, held),
    );
    if ((await this.requireTokens(userId)).refreshToken === refreshToken) {
      await this.keepTokens(userId, fresh);
    }
    return this.requireTokens(userId);
  }

  private async expireIfRefused(error: unknown, used: HeldTokens): Promise<never> {
    if (!failedWith(error, 'unauthorized')) {
      throw error;
    }
    if ((await this.readTokens())?.refreshToken === used.refreshToken) {
      await this.save(expireAccount, used.userId);
      await this.forgetTokens();
    }
    throw new ApiFailure('signed_out');
  }
}

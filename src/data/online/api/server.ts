import type { Action } from '@/data/engine/store/change';
import type { Store } from '@/data/engine/store/store';
import type { Secrets } from '@/platform/security/secret-names';
import type { ThisDevice } from '@/platform/security/this-device';

import type { Input, InputArguments, Reply, Route, Wire } from './contract';
import { ApiFailure, failedWith } from './failure';
import { leaveAccount } from './leaving';
import { signedInAccount } from './owner';
import { type AnyInput, readJson, send, type WholeReply } from './transport';

export type Unavailable = 'no_server' | 'sample_data';
export type Address = { url: string; isOwn?: boolean } | { unavailable: Unavailable };

interface HeldTokens extends Wire<'Tokens'> {
  userId: string;
  /** The server that gave them. The first release did not note it, and knew only the built-in one. */
  issuer?: string;
}

type SessionRoute = Extract<
  Route,
  `post /auth/${'sign-up' | 'sign-in' | 'password-reset/confirm' | 'refresh' | 'sign-out'}`
>;

function proofIn({ refreshToken, cookieKey }: Wire<'Tokens'>): Wire<'RefreshToken'> {
  return { refreshToken, cookieKey };
}

/** The server as one database sees it. Every call that fails throws an `ApiFailure`. */
export class Server {
  readonly store: Store;
  /** Why no call can be made, if none can. */
  readonly unavailable: Unavailable | null;
  private readonly url: string;
  private readonly isOwn: boolean;
  private readonly secrets: Secrets;
  private readonly device: ThisDevice;
  private renewal: Promise<HeldTokens> | null = null;

  constructor(
    store: Store,
    address: Address,
    secrets: Secrets,
    device: ThisDevice = { name: null, isBrowser: false },
  ) {
    this.store = store;
    this.unavailable = 'url' in address ? null : address.unavailable;
    this.url = 'url' in address ? address.url.replace(/\/+$/, '') : '';
    this.isOwn = 'url' in address && Boolean(address.isOwn);
    this.secrets = secrets;
    this.device = device;
  }

  /** Sends no token. */
  async callPublic<Name extends Route>(
    route: Name,
    ...[input]: InputArguments<Name>
  ): Promise<Reply<Name>> {
    this.requireAddress();
    return readJson(await send(this.url, route, (input ?? {}) as AnyInput));
  }

  /** Calls a route that starts, renews or ends a session, as this device. */
  async authenticate<Name extends SessionRoute>(
    route: Name,
    form: Input<Name> extends { json: infer Form } ? Form : never,
  ): Promise<Reply<Name>> {
    this.requireAddress();
    const { name: device, isBrowser: withCookie } = this.device;
    const cookiePath = withCookie ? `${this.url.replace(/^\w+:\/\/[^/]+/, '')}/auth` : null;
    const json = Object.assign({ device, cookiePath }, form);
    return readJson(await send(this.url, route, { json }, { withCookie }));
  }

  /** Out of reach, the server keeps the session until it expires, and nobody holds its tokens. */
  async revoke(tokens: Wire<'Tokens'>): Promise<void> {
    await this.authenticate('post /auth/sign-out', proofIn(tokens)).catch(() => undefined);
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
  ): Promise<WholeReply> {
    this.requireAddress();
    const attempt = ({ accessToken }: HeldTokens): Promise<WholeReply> =>
      send(this.url, route, (input ?? {}) as AnyInput, { accessToken });
    const held = await this.requireTokens();
    // A browser that signed in with the first release trades its readable token for a cookie.
    const tokens = this.device.isBrowser && held.refreshToken ? await this.renew(held) : held;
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
    return this.secrets.write('tokens', JSON.stringify({ ...tokens, userId, issuer: this.url }));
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

  /** Another server's tokens are as good as none, so they are never sent here. */
  private async readTokens(): Promise<HeldTokens | null> {
    const held = JSON.parse((await this.secrets.read('tokens')) ?? 'null') as HeldTokens | null;
    return (held?.issuer ? held.issuer === this.url : !this.isOwn) ? held : null;
  }

  /** A keychain outlives an uninstall and a phone's backup leaves it out, so both must agree. */
  private async requireTokens(userId?: string): Promise<HeldTokens> {
    const account = await this.store.read(signedInAccount);
    if (!account || (userId && account.userId !== userId)) {
      throw new ApiFailure('signed_out');
    }
    const tokens = await this.readTokens();
    if (tokens?.userId !== account.userId) {
      await this.save(leaveAccount, account.userId, 'expired');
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

  private async exchange({ userId, accessToken }: HeldTokens): Promise<HeldTokens> {
    const held = await this.requireTokens(userId);
    if (held.accessToken !== accessToken) {
      return held;
    }
    const fresh = await this.authenticate('post /auth/refresh', proofIn(held)).catch(
      (error: unknown) => this.expireIfRefused(error, held),
    );
    if ((await this.requireTokens(userId)).accessToken === accessToken) {
      await this.keepTokens(userId, fresh);
    }
    return this.requireTokens(userId);
  }

  private async expireIfRefused(error: unknown, used: HeldTokens): Promise<never> {
    if (!failedWith(error, 'unauthorized')) {
      throw error;
    }
    if ((await this.readTokens())?.accessToken === used.accessToken) {
      await this.save(leaveAccount, used.userId, error.accountDeleted ? 'deleted' : 'expired');
      await this.forgetTokens();
    }
    throw new ApiFailure('signed_out');
  }
}

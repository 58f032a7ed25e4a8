import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import { startBackend } from '../../scripts/backend/backend.mjs';
import {
  acceptsConnections,
  freePort,
  ProcessGroup,
} from '../../scripts/backend/process-group.mjs';
import { findPrograms } from '../../scripts/backend/programs.mjs';
import {
  environmentWithoutSettings,
  prepareEnvironment,
  PYTHON,
  SERVER_ARGUMENTS,
  SERVER_FOLDER,
} from '../../scripts/backend/python.mjs';
import { WITHOUT_DURABILITY } from '../../scripts/backend/stores.mjs';

const MAIL_WAIT_MS = 15_000;

export const PASSWORD = 'correct horse battery';

export interface Account {
  userId: string;
  email: string;
  /** Calls the API as this person, and throws on a refusal. */
  call(method: string, path: string, body?: object): Promise<unknown>;
}

/** The real server. Time passes by ageing its rows and running its jobs, never by a test route. */
export interface Backend {
  port: number;
  /** Set it to false for an outage: `/api` then answers 503. */
  isReachable: boolean;
  /** Set it to have `/api` say that the server is on its way up. */
  isStarting: boolean;
  /** Makes an account without the screens: `<handle>@example.com`, with `PASSWORD`. */
  signUp(handle: string): Promise<Account>;
  /** The operator's command. */
  grant(emailOrHandle: string, period?: 'monthly' | 'yearly'): Promise<void>;
  /** Moves the account's trial or grant into the past. */
  lapsePlan(handle: string): Promise<void>;
  /** Moves everyone's league week and XP back by seven days, and closes that week. */
  closeLeagueWeek(): Promise<void>;
  /** Waits for a mailed code to this address, and takes it out of the mailbox. */
  readCode(email: string): Promise<string>;
  /** Rows as lines of text, with `|` between columns. */
  sql(query: string): Promise<string>;
  /** The whole database. Binary columns appear with their printable bytes as text. */
  dump(): Promise<string>;
  /** Removes every account, and ends any outage. */
  reset(): Promise<void>;
  logs(): string;
  stop(): Promise<void>;
}

async function startMailSink(group: ProcessGroup, mailbox: string): Promise<number> {
  await prepareEnvironment(group, findPrograms().python, 'requirements-dev.txt');
  const port = await freePort();
  const handler = ['-c', 'aiosmtpd.handlers.Mailbox', mailbox];
  await group.start([PYTHON, '-m', 'aiosmtpd', '-n', '-l', `127.0.0.1:${port}`, ...handler], {
    isReady: () => acceptsConnections(port),
  });
  return port;
}

/** Returns the settings that lead the server to it. */
async function startStripeStandIn(
  group: ProcessGroup,
  apiPort: number,
): Promise<Record<string, string>> {
  const port = await freePort();
  const script = join(SERVER_FOLDER, 'tests/stripe_pages.py');
  await group.start([PYTHON, script, String(port), String(apiPort)], {
    isReady: () => acceptsConnections(port),
  });
  return {
    STRIPE_SECRET_KEY: 'sk_test_for_tests',
    STRIPE_WEBHOOK_SECRET: 'whsec_for_tests',
    STRIPE_API_URL: `http://127.0.0.1:${port}`,
    STRIPE_RETURN_URL: `http://127.0.0.1:${port}`,
  };
}

async function takeCode(mailbox: string, email: string): Promise<string> {
  const findMail = () =>
    readdirSync(join(mailbox, 'new'))
      .map((name) => join(mailbox, 'new', name))
      .find((file) => readFileSync(file, 'utf8').includes(`To: ${email}`));
  const deadline = Date.now() + MAIL_WAIT_MS;
  while (!findMail()) {
    assert(Date.now() < deadline, `No mail came to ${email}`);
    await sleep(100);
  }
  const file = String(findMail());
  const code = /^\d{8}$/m.exec(readFileSync(file, 'utf8'))?.[0];
  rmSync(file);
  return String(code);
}

async function createAccount(url: string, handle: string): Promise<Account> {
  let accessToken = '';
  async function call(method: string, path: string, body?: object): Promise<unknown> {
    const headers = { Authorization: `Bearer ${accessToken}` };
    const response = await fetch(url + path, { method, headers, body: JSON.stringify(body) });
    const text = await response.text();
    assert(response.ok, `${method} ${path}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }
  const email = `${handle.toLowerCase()}@example.com`;
  const session = (await call('POST', '/auth/sign-up', { email, handle, password: PASSWORD })) as {
    tokens: { accessToken: string };
    profile: { userId: string };
  };
  accessToken = session.tokens.accessToken;
  return { userId: session.profile.userId, email, call };
}

export async function startTestBackend({ takesPayments = false } = {}): Promise<Backend> {
  const dataDirectory = mkdtempSync(join(tmpdir(), 'money-habits-backend-'));
  const mailbox = join(dataDirectory, 'mail');
  const standIns = new ProcessGroup(join(dataDirectory, 'stand-ins.log'));
  const environment = environmentWithoutSettings();
  const mailPort = await startMailSink(standIns, mailbox);
  const port = await freePort();
  const server = await startBackend({
    port,
    dataDirectory,
    environment,
    postgresSettings: WITHOUT_DURABILITY,
    settings: {
      SMTP_HOST: '127.0.0.1',
      SMTP_PORT: String(mailPort),
      SMTP_SECURITY: 'none',
      MAIL_FROM: 'server@example.com',
      ...(takesPayments && (await startStripeStandIn(standIns, port))),
    },
  });

  async function run(program: string, ...parameters: string[]): Promise<string> {
    const env = { ...environment, ...server.variables, PGOPTIONS: '-c bytea_output=escape' };
    const { stdout } = await promisify(execFile)(program, parameters, { env, maxBuffer: Infinity });
    return stdout.trim();
  }
  const database = `--dbname=${server.variables.MONEY_HABITS_DATABASE_URL}`;
  const sql = (query: string) => run(join(server.postgresFolder, 'psql'), database, '-XAtc', query);
  async function ageAndRunJobs(query: string): Promise<void> {
    await sql(query);
    await run(PYTHON, ...SERVER_ARGUMENTS, 'worker', '--once');
  }

  return {
    port: server.port,
    isReachable: true,
    isStarting: false,
    sql,
    signUp: (handle) => createAccount(server.url, handle),
    async grant(emailOrHandle, period = 'monthly') {
      await run(PYTHON, ...SERVER_ARGUMENTS, 'grant', emailOrHandle, period);
    },
    lapsePlan: (handle) =>
      ageAndRunJobs(`
        with lapsed as (
          update profiles set plan_ends_at = now() - interval '1 hour',
            trial_ends_at = case when trial_ends_at is not null then now() - interval '1 hour' end
          where lower(handle) = lower('${handle}') returning user_id
        )
        update subscriptions set ends_at = now() - interval '1 hour'
        where user_id in (select user_id from lapsed)`),
    closeLeagueWeek: () =>
      ageAndRunJobs(`
        delete from league_seats;
        update earlier_league_results set week_start = week_start - 7;
        update xp_events set earned_at = earned_at - interval '168 hours';
        update league_memberships
        set week_start = week_start - 7, result_week_start = result_week_start - 7`),
    readCode: (email) => takeCode(mailbox, email),
    dump: () => run(join(server.postgresFolder, 'pg_dump'), database),
    async reset() {
      Object.assign(this, { isReachable: true, isStarting: false });
      await sql('delete from users; delete from league_seats; delete from fx_rates');
    },
    logs: () => readFileSync(server.logFile, 'utf8'),
    async stop() {
      await Promise.all([server.stop(), standIns.stop()]);
      rmSync(dataDirectory, { recursive: true });
    },
  };
}

import { useQuery } from '@tanstack/react-query';
import { useContext, useEffect, useRef, useState } from 'react';

import { ApiFailure, type FailureCode } from '@/data/online/api/failure';
import type { Server } from '@/data/online/api/server';
import { currentText, type Translate } from '@/i18n';
import { online } from '@/i18n/en/online';
import { haptic } from '@/platform/feedback/haptics';
import { showToast } from '@/ui/overlays/overlays';
import { SceneFocused } from '@/ui/theme/theme';
import { useLatest } from '@/ui/use-latest';

import { useServer } from './server';
import type { FieldErrors } from './use-action';

const REFRESH_EVERY_MS = 30_000;
const WHILE_STARTING_MS = 1000;

const FIELD_OF: Partial<Record<FailureCode, string>> = {
  invalid_email: 'email',
  email_taken: 'email',
  handle_taken: 'handle',
  wrong_password: 'currentPassword',
  invalid_reset_code: 'code',
  invalid_address: 'address',
  insecure_address: 'address',
  not_a_server: 'address',
};

function isKeyOf<Group extends object>(group: Group, key: string): key is keyof Group & string {
  return key in group;
}

function isStarting(error: unknown): boolean {
  return error instanceof ApiFailure && error.starting;
}

export function failureText(t: Translate, error: unknown): string {
  if (!(error instanceof ApiFailure)) {
    return t('online.failures.unknown');
  }
  const { code, field = '', retryAfterSeconds = 60 } = error;
  if (error.starting) {
    return t('online.starting');
  }
  if (code === 'rate_limited') {
    return t('online.tooManyTries', { count: Math.ceil(retryAfterSeconds / 60) });
  }
  if (code === 'invalid_request' && isKeyOf(online.fieldRules, field)) {
    return t(`online.fieldRules.${field}`);
  }
  return t(`online.failures.${isKeyOf(online.failures, code) ? code : 'unknown'}`);
}

function fieldOf(error: unknown): string {
  if (!(error instanceof ApiFailure)) {
    return 'form';
  }
  const { code, field = '' } = error;
  return FIELD_OF[code] ?? (isKeyOf(online.fieldRules, field) ? field : 'form');
}

/** For a step that shows none of the fields that these errors belong to. */
export function firstError(...groups: FieldErrors[]): string | undefined {
  return groups.flatMap((errors) => Object.values(errors))[0];
}

export interface RequestHandle<Args extends unknown[]> {
  /** Resolves to whether it succeeded. A repeat of the call under way is ignored. */
  run: (...args: Args) => Promise<boolean>;
  busy: boolean;
  /** The server is still starting. The call goes through by itself once it is up. */
  waiting: boolean;
  /** The last failure's message, under its field or `form`. */
  errors: FieldErrors;
  failure: FailureCode | null;
}

/** Calls the server for a tap or a form. With `toast`, a failure shows by itself. */
export function useRequest<Args extends unknown[]>(
  request: (server: Server, ...args: Args) => Promise<unknown>,
  { toast = false } = {},
): RequestHandle<Args> {
  const server = useServer();
  const running = useRef(new Set<string>());
  const [busy, setBusy] = useState(false);
  const [errors, setErrors] = useState<FieldErrors>({});

  const [failure, setFailure] = useState<FailureCode | null>(null);
  const [waiting, setWaiting] = useState(false);
  const mounted = useRef(true);
  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
    };
  }, []);

  async function requestOnceStarted(args: Args): Promise<void> {
    try {
      await request(server, ...args);
    } catch (error) {
      if (!isStarting(error)) {
        throw error;
      }
      setWaiting(true);
      await new Promise((resolve) => setTimeout(resolve, WHILE_STARTING_MS));
      await (mounted.current ? requestOnceStarted(args) : Promise.reject(error));
    }
  }

  const run = useLatest(async (...args: Args): Promise<boolean> => {
    const call = JSON.stringify(args);
    if (running.current.has(call)) {
      return false;
    }
    running.current.add(call);
    setBusy(true);
    setErrors({});
    setFailure(null);
    try {
      await requestOnceStarted(args);
      return true;
    } catch (error) {
      const text = failureText(currentText().t, error);
      haptic('error');
      setErrors({ [fieldOf(error)]: text });
      setFailure(error instanceof ApiFailure ? error.code : null);
      if (toast) {
        showToast(text, 'error');
      }
      return false;
    } finally {
      running.current.delete(call);
      setBusy(running.current.size > 0);
      setWaiting(false);
    }
  });
  return { run, busy, waiting, errors, failure };
}

export interface Refresh<Value = unknown> {
  value: Value | null;
  /** Stays until a read succeeds. */
  error: unknown;
  busy: boolean;
  retry: () => void;
}

/** Reads from the server when the screen comes to the front, and now and then while it stays there. */
export function useRefresh<Value>(
  name: string,
  read: (server: Server) => Promise<Value>,
  everyMs = REFRESH_EVERY_MS,
): Refresh<Value> {
  const server = useServer();
  const { data, error, isFetching, refetch } = useQuery<Value | null>({
    queryKey: ['server', name],
    queryFn: async () => (await read(server)) ?? null,
    initialData: null,
    subscribed: useContext(SceneFocused),
    refetchInterval: ({ state }) => (isStarting(state.error) ? WHILE_STARTING_MS : everyMs),
    networkMode: 'always',
    retry: false,
    gcTime: 0,
  });
  return { value: data, error, busy: isFetching, retry: () => void refetch() };
}

import { useQuery } from '@tanstack/react-query';
import { useContext, useRef, useState } from 'react';

import { ApiFailure, type FailureCode } from '@/data/online/api/failure';
import type { Server } from '@/data/online/api/server';
import { currentText, type Translate } from '@/i18n';
import { online } from '@/i18n/en/online';
import { haptic } from '@/platform/feedback/haptics';
import { showToast } from '@/platform/feedback/toast';
import { SceneFocused } from '@/ui/theme/theme';
import { useLatest } from '@/ui/use-latest';

import { useServer } from './server';
import type { FieldErrors } from './use-action';

const REFRESH_EVERY_MS = 30_000;

const FIELD_OF: Partial<Record<FailureCode, string>> = {
  invalid_email: 'email',
  email_taken: 'email',
  handle_taken: 'handle',
  wrong_password: 'currentPassword',
  invalid_reset_code: 'code',
};

function isKeyOf<Group extends object>(group: Group, key: string): key is keyof Group & string {
  return key in group;
}

export function failureText(t: Translate, error: unknown): string {
  if (!(error instanceof ApiFailure)) {
    return t('online.failures.unknown');
  }
  const { code, field = '', retryAfterSeconds = 60 } = error;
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

export interface RequestHandle<Args extends unknown[]> {
  /** Resolves to whether it succeeded. A repeat of the call under way is ignored. */
  run: (...args: Args) => Promise<boolean>;
  busy: boolean;
  /** The last failure's message, under its field or `form`. */
  errors: FieldErrors;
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

  const run = useLatest(async (...args: Args): Promise<boolean> => {
    const call = JSON.stringify(args);
    if (running.current.has(call)) {
      return false;
    }
    running.current.add(call);
    setBusy(true);
    setErrors({});
    try {
      await request(server, ...args);
      return true;
    } catch (error) {
      const text = failureText(currentText().t, error);
      haptic('error');
      setErrors({ [fieldOf(error)]: text });
      if (toast) {
        showToast(text, 'error');
      }
      return false;
    } finally {
      running.current.delete(call);
      setBusy(running.current.size > 0);
    }
  });
  return { run, busy, errors };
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
    refetchInterval: everyMs,
    networkMode: 'always',
    retry: false,
    gcTime: 0,
  });
  return { value: data, error, busy: isFetching, retry: () => void refetch() };
}

import { refreshProfile } from '../account/session';
import { ApiFailure, failedWith } from '../api/failure';
import type { Server } from '../api/server';
import { refreshCircle } from '../friends/circle';
import { currentStreak } from '../friends/streak';
import { refreshStanding } from '../leagues/standing';
import { sendXp } from './xp';

const AFTER_SAVE_MS = 1500;
const CHECK_EVERY_MS = 15 * 60_000;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 5 * 60_000;

/** Doubles with each failure. The jitter keeps phones from all returning at once after an outage. */
export function retryDelay(failures: number, error: unknown): number {
  const backoff = Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS);
  const asked = error instanceof ApiFailure ? (error.retryAfterSeconds ?? 0) * 1000 : 0;
  return Math.max(backoff * (0.5 + Math.random() / 2), asked);
}

/**
 * While someone is signed in, takes their XP and streak to the server, and brings back the plan,
 * the standing and the friends. It runs after saves, never inside them.
 */
export class Courier {
  private readonly server: Server;
  private readonly unsubscribe: () => void;
  private readonly checks: ReturnType<typeof setInterval>;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private trips: Promise<void> = Promise.resolve();
  private checkDue = true;
  private streakDue = true;
  private publishedStreak = '';
  private failures = 0;
  private stopped = false;

  constructor(server: Server) {
    this.server = server;
    this.unsubscribe = server.store.subscribe(({ sources, contextChanged }) => {
      const habitsChanged = contextChanged || [...sources].some((name) => name.startsWith('habit'));
      this.streakDue ||= habitsChanged;
      if ((habitsChanged || sources.has('xp_events')) && this.failures === 0) {
        this.leaveIn(AFTER_SAVE_MS);
      }
    });
    this.checks = setInterval(() => void this.check(), CHECK_EVERY_MS);
  }

  /** Goes now, whatever the backoff: on opening, and on coming back to the app. Never rejects. */
  check(): Promise<void> {
    this.checkDue = true;
    this.streakDue = true;
    return this.leave();
  }

  stop(): void {
    this.stopped = true;
    this.unsubscribe();
    clearInterval(this.checks);
    clearTimeout(this.timer);
  }

  private leaveIn(milliseconds: number): void {
    clearTimeout(this.timer);
    if (!this.stopped) {
      this.timer = setTimeout(() => void this.leave(), milliseconds);
    }
  }

  private leave(): Promise<void> {
    clearTimeout(this.timer);
    this.trips = this.trips.then(() => (this.stopped ? undefined : this.travel()));
    return this.trips;
  }

  private async travel(): Promise<void> {
    const { checkDue, streakDue } = this;
    this.checkDue = false;
    this.streakDue = false;
    try {
      await this.exchange(checkDue, streakDue);
      this.failures = 0;
    } catch (error) {
      this.checkDue ||= checkDue;
      this.streakDue ||= streakDue;
      this.failures += 1;
      if (!failedWith(error, 'signed_out')) {
        this.leaveIn(retryDelay(this.failures, error));
      }
    }
  }

  private async exchange(checkDue: boolean, streakDue: boolean): Promise<void> {
    // The plan comes first, so that a refused upload cannot cost anyone their Pro.
    if (checkDue) {
      await refreshProfile(this.server);
    }
    if (streakDue) {
      await this.publishStreak();
    }
    if ((await sendXp(this.server)) || checkDue) {
      await refreshStanding(this.server);
    }
    if (checkDue) {
      await refreshCircle(this.server);
    }
  }

  private async publishStreak(): Promise<void> {
    const streak = await this.server.store.read(currentStreak);
    if (JSON.stringify(streak) !== this.publishedStreak) {
      await this.server.call('put /me/streak', { json: streak });
      this.publishedStreak = JSON.stringify(streak);
    }
  }
}

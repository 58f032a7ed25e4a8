import type { ComponentType, ReactNode } from 'react';

import { offeredAbsence } from '@/data/areas/catch-up/backlog';
import { firstSteps } from '@/data/areas/home/first-steps';
import { hasShareOffer } from '@/data/areas/money/goals/income-share';
import { countDoubts } from '@/data/areas/money/matching/doubts';
import { isReviewWaiting } from '@/data/areas/review/prompt';
import { useLive } from '@/data/engine/live/live';
import type { Query, Reader } from '@/data/engine/store/reader';
import { untoldLapse } from '@/data/online/account/plan-status';
import { signedInAccount } from '@/data/online/api/owner';
import { needsBackupReminder } from '@/data/online/backup/reminder';
import { backupTrouble } from '@/data/online/backup/trouble';
import { hasFriendNews } from '@/data/online/friends/kept';
import { isUsed } from '@/domain/home-layout';

import { BackupReminder, BackupTroubleNotice } from '../backup';
import { CatchUpNotice } from '../catch-up';
import { FriendNews } from '../friends';
import { ShareOfferCard, ToCheckNotice } from '../money';
import { LapseNotice } from '../plans';
import { ReviewNotice } from '../review';
import { useIsSample } from '../shared/session';

interface Prompt {
  /** Truthy while it has something to say. */
  isWaiting: Query<[], unknown>;
  Notice: ComponentType;
  needs?: 'ownData' | 'account' | 'money';
}

/** Home shows only the first of these that is waiting. */
const PROMPTS: Prompt[] = [
  { isWaiting: backupTrouble, Notice: BackupTroubleNotice, needs: 'ownData' },
  { isWaiting: offeredAbsence, Notice: CatchUpNotice },
  { isWaiting: untoldLapse, Notice: LapseNotice, needs: 'account' },
  { isWaiting: countDoubts, Notice: ToCheckNotice, needs: 'money' },
  { isWaiting: hasShareOffer, Notice: ShareOfferCard, needs: 'money' },
  { isWaiting: needsBackupReminder, Notice: BackupReminder, needs: 'ownData' },
  { isWaiting: hasFriendNews, Notice: FriendNews, needs: 'account' },
  { isWaiting: isReviewWaiting, Notice: ReviewNotice },
];

/** The first steps come last, and have their own place on Home. */
const FIRST_STEPS = PROMPTS.length;

/** A position, since a live result must be plain data. */
async function firstWaiting(db: Reader, isSample: boolean): Promise<number> {
  const [account, steps] = await Promise.all([signedInAccount(db), isSample ? [] : firstSteps(db)]);
  const has = { ownData: !isSample, account, money: isUsed(db.settings, 'money') };
  const waiting = await Promise.all(
    PROMPTS.map(async ({ isWaiting, needs }) => (!needs || has[needs]) && isWaiting(db)),
  );
  return [...waiting, steps.length > 0].findIndex(Boolean);
}

export function FirstPrompt(): ReactNode {
  const prompt = PROMPTS[useLive(firstWaiting, useIsSample()) ?? -1];
  return prompt && <prompt.Notice />;
}

/** Undefined until it is known. */
export function useShowsFirstSteps(): boolean | undefined {
  const position = useLive(firstWaiting, useIsSample());
  return position === undefined ? undefined : position === FIRST_STEPS;
}

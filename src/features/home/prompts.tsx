import type { ComponentType, ReactNode } from 'react';

import { offeredAbsence } from '@/data/areas/catch-up/backlog';
import { type FirstStep, firstSteps } from '@/data/areas/home/first-steps';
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

interface Waiting {
  /** In `PROMPTS`, since a live result must be plain data. */
  position: number;
  /** They come last, and have their own place on Home. */
  steps: FirstStep[];
}

async function firstWaiting(db: Reader, isSample: boolean): Promise<Waiting> {
  const has = {
    ownData: !isSample,
    account: signedInAccount(db),
    money: isUsed(db.settings, 'money'),
  };
  const [steps, ...waiting] = await Promise.all([
    isSample ? [] : firstSteps(db),
    ...PROMPTS.map(async ({ isWaiting, needs }) => (!needs || (await has[needs])) && isWaiting(db)),
  ]);
  const position = waiting.findIndex(Boolean);
  return { position, steps: position === -1 ? steps : [] };
}

export function FirstPrompt(): ReactNode {
  const prompt = PROMPTS[useLive(firstWaiting, useIsSample())?.position ?? -1];
  return prompt && <prompt.Notice />;
}

/** Undefined until it is known. */
export function useFirstSteps(): FirstStep[] | undefined {
  return useLive(firstWaiting, useIsSample())?.steps;
}

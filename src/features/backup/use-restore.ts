import { useRef, useState } from 'react';

import { copyDatabase } from '@/data/device-store';
import { useStore } from '@/data/engine/live/live';
import {
  type ExportArchive,
  type ExportFault,
  openExport,
  UnusableExport,
} from '@/data/transfer/export/archive';
import { MAX_EXPORT_BYTES } from '@/data/transfer/export/manifest';
import { type Restored, restoreExport } from '@/data/transfer/export/restore';
import { undoRestore } from '@/data/transfer/export/undo-restore';
import { stopIfCancelled } from '@/domain/refusal';
import { removeOldCopies } from '@/platform/database/copies';
import { pickFile } from '@/platform/files/pick-file';
import type { PickedFile } from '@/platform/files/pick-file-type';

import { withRetry } from '../shared/feedback';
import { handedFile, useHanded } from '../shared/handed';

type Step =
  | { name: 'choose'; fault?: ExportFault | 'failed'; undone?: boolean }
  | { name: 'preview'; fileName: string; archive: ExportArchive; progress: number | null }
  | { name: 'done'; restored: Restored; undoing: boolean };

interface Restoring {
  step: Step;
  choose: () => Promise<void>;
  restore: () => Promise<void>;
  cancel: () => void;
  undo: () => Promise<void>;
}

export function useRestore(): Restoring {
  const store = useStore();
  const [step, setStep] = useState<Step>({ name: 'choose' });
  const work = useRef<AbortController>(null);

  function refuse(error: unknown): void {
    setStep({ name: 'choose', fault: error instanceof UnusableExport ? error.fault : 'failed' });
  }

  async function read(file: PickedFile): Promise<void> {
    if (file.kind === 'tooLarge') {
      throw new UnusableExport('tooLarge');
    }
    if (file.kind === 'picked') {
      const archive = openExport(file.bytes, store.schema.version);
      setStep({ name: 'preview', fileName: file.name, archive, progress: null });
    }
  }

  async function restore(): Promise<void> {
    if (step.name !== 'preview' || step.progress !== null) {
      return;
    }
    work.current = new AbortController();
    const { signal } = work.current;
    const report = (progress: number): void => {
      stopIfCancelled(signal);
      setStep({ ...step, progress });
    };
    report(0);
    if (store.context.settings.onboarded) {
      // A restore can be undone, so a disk too full for the copy need not hold it up.
      await copyDatabase(store, 'restore').then(removeOldCopies).catch(console.warn);
    }
    const outcome = await store.run(restoreExport, step.archive, report);
    if (outcome.ok) {
      setStep({ name: 'done', restored: outcome.value, undoing: false });
    } else if (outcome.refusal.kind === 'cancelled') {
      setStep(step);
    } else {
      refuse(outcome.refusal.kind === 'failed' && outcome.refusal.cause);
    }
  }

  async function undo(): Promise<void> {
    if (step.name === 'done' && !step.undoing) {
      setStep({ ...step, undoing: true });
      const { ok } = await withRetry(() => store.run(undoRestore, step.restored));
      setStep(ok ? { name: 'choose', undone: true } : step);
    }
  }

  useHanded(handedFile, (file) => void read(file).catch(refuse));
  const choose = (): Promise<void> => pickFile(MAX_EXPORT_BYTES).then(read).catch(refuse);
  return { step, choose, restore, cancel: () => work.current?.abort(), undo };
}

import { useRef, useState } from 'react';

import { useStore } from '@/data/engine/live/live';
import {
  type Choices,
  NO_CHOICES,
  NO_ROW_CHOICES,
  type Plan,
  planImport,
  type Prepared,
  prepareImport,
} from '@/data/transfer/importing/preview';
import type { Target } from '@/data/transfer/importing/targets';
import { warmDecoder } from '@/domain/importing/files/text';
import type { NamedFile } from '@/domain/importing/read-file';
import { MAX_FILE_BYTES, Unreadable } from '@/domain/importing/unreadable';
import { useText } from '@/i18n';
import { pickFile } from '@/platform/files/pick-file';
import type { PickedFile } from '@/platform/files/pick-file-type';
import { completeTextDecoder } from '@/platform/files/text-decoder';
import { screenPace } from '@/platform/lifecycle/pace';
import { deviceLocale } from '@/platform/locale';

import { handedFile, useHanded } from '../shared/handed';
import { describeUnreadable } from './causes';

completeTextDecoder();

export interface Preview {
  file: NamedFile;
  prepared: Prepared;
  plan: Plan;
}

export interface Previewing {
  preview: Preview | null;
  choices: Choices;
  /** A file is being read, or read again after a choice. */
  isBusy: boolean;
  refusal: string | null;
  pick: () => Promise<void>;
  choose: (changes: Partial<Choices>) => void;
  changeTarget: (target: Target, changes: Partial<Target>) => void;
  close: () => void;
}

/** Holds the picked file and the user's choices, and keeps the preview in step with them. */
export function usePreview(): Previewing {
  const store = useStore();
  const wording = useText();
  const [preview, setPreview] = useState<Preview | null>(null);
  const [choices, setChoices] = useState(NO_CHOICES);
  const [isBusy, setBusy] = useState(false);
  const [refusal, setRefusal] = useState<string | null>(null);
  const latest = useRef(0);

  function close(): void {
    latest.current += 1;
    setPreview(null);
    setChoices(NO_CHOICES);
    setBusy(false);
  }

  function refuse(error: unknown): void {
    close();
    if (error instanceof Unreadable) {
      setRefusal(describeUnreadable(wording, error));
    } else {
      console.error(error);
      setRefusal(wording.t('importing.failed'));
    }
  }

  async function refresh(file: NamedFile, chosen: Choices): Promise<void> {
    latest.current += 1;
    const turn = latest.current;
    setBusy(true);
    const pace = screenPace();
    const device = { region: deviceLocale().region, marks: wording.format.marks, pace };
    const prepared = await prepareImport(store, file, device, chosen, preview?.prepared.reading);
    const plan = await store.read(planImport, prepared, pace);
    if (turn === latest.current) {
      setPreview({ file, prepared, plan });
      setBusy(false);
    }
  }

  async function read(picked: PickedFile): Promise<void> {
    if (picked.kind === 'tooLarge') {
      throw new Unreadable('tooLarge');
    }
    if (picked.kind === 'picked') {
      setRefusal(null);
      await refresh(picked, NO_CHOICES);
    }
  }

  function choose(changes: Partial<Choices>): void {
    const next = { ...choices, ...changes };
    setChoices(next);
    if (preview) {
      refresh(preview.file, next).catch(refuse);
    }
  }

  function changeTarget(target: Target, changes: Partial<Target>): void {
    const others = (choices.targets ?? []).filter(({ label }) => label !== target.label);
    const targets = [...others, { ...target, ...changes, isOpen: false }];
    // A new account's name and kind change no row, so typing does not plan again.
    if ('name' in changes || 'kind' in changes) {
      setChoices({ ...choices, targets });
    } else {
      choose({ targets, ...NO_ROW_CHOICES });
    }
  }

  useHanded(handedFile, (file) => void read(file).catch(refuse));

  function pick(): Promise<void> {
    const picking = pickFile(MAX_FILE_BYTES);
    // Should this fail, reading the file will too, and say so.
    warmDecoder().catch(() => undefined);
    return picking.then(read).catch(refuse);
  }

  return { preview, choices, isBusy, refusal, pick, choose, changeTarget, close };
}

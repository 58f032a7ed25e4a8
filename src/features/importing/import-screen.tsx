import { type ReactNode, useState } from 'react';

import { useStore } from '@/data/engine/live/live';
import { type PastImport, undoImport } from '@/data/transfer/importing/history';
import type { Prepared } from '@/data/transfer/importing/preview';
import { saveImport } from '@/data/transfer/importing/save';
import { stopIfCancelled } from '@/domain/refusal';
import { useText } from '@/i18n';
import { haptic } from '@/platform/feedback/haptics';
import { screenPace } from '@/platform/lifecycle/pace';
import { Card } from '@/ui/layout/card';
import { Screen } from '@/ui/layout/screen';
import { confirm, showSnackbar, showToast } from '@/ui/overlays/overlays';

import { reportRefusal, withRetry } from '../shared/feedback';
import { WorkProgress } from '../shared/work-progress';
import { PreviewScreen } from './preview-screen';
import { StartScreen } from './start-screen';
import { usePreview } from './use-preview';
import { countOf } from './wording';

interface Work {
  kind: 'saving' | 'undoing';
  share: number;
  cancel: () => void;
}

export function ImportScreen(): ReactNode {
  const wording = useText();
  const { t } = wording;
  const store = useStore();
  const previewing = usePreview();
  const [work, setWork] = useState<Work | null>(null);

  function begin(kind: Work['kind']): ReturnType<typeof screenPace> {
    const controller = new AbortController();
    const cancel = (): void => controller.abort();
    setWork({ kind, share: 0, cancel });
    return screenPace((share) => {
      stopIfCancelled(controller.signal);
      setWork({ kind, share, cancel });
    });
  }

  async function undo(id: string): Promise<void> {
    const pace = begin('undoing');
    const outcome = await withRetry(() => store.run(undoImport, id, pace));
    setWork(null);
    if (outcome.ok) {
      showToast(t('importing.past.undone'));
    } else {
      reportRefusal(outcome.refusal, false);
    }
  }

  async function askToUndo({ id, fileName }: PastImport): Promise<void> {
    const isSure = await confirm({
      title: t('importing.past.question'),
      message: t('importing.past.message', { name: fileName }),
      confirmLabel: t('importing.past.confirm'),
      destructive: true,
    });
    if (isSure) {
      await undo(id);
    }
  }

  async function save(prepared: Prepared): Promise<void> {
    const pace = begin('saving');
    const outcome = await withRetry(() => store.run(saveImport, prepared, pace));
    setWork(null);
    if (!outcome.ok) {
      reportRefusal(outcome.refusal, false);
      return;
    }
    const { id, count } = outcome.value;
    previewing.close();
    haptic('success');
    showSnackbar({
      message: t('importing.done', { what: countOf(wording, prepared.reading.area, count) }),
      action: { label: t('common.undo'), onPress: () => void undo(id) },
    });
  }

  if (work) {
    const label = t(`importing.progress.${work.kind}`);
    return (
      <Screen title={t('importing.title')}>
        <Card>
          <WorkProgress label={label} share={work.share} onCancel={work.cancel} />
        </Card>
      </Screen>
    );
  }
  return previewing.preview ? (
    <PreviewScreen {...previewing} preview={previewing.preview} onSave={save} />
  ) : (
    <StartScreen {...previewing} onUndo={askToUndo} />
  );
}

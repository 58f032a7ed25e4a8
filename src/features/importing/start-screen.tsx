import FileUp from 'lucide-react-native/icons/file-up';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { useLive } from '@/data/engine/live/live';
import { type PastImport, pastImports } from '@/data/transfer/importing/history';
import { useText } from '@/i18n';
import { Text } from '@/ui/content/text';
import { Button, IconButton } from '@/ui/controls/button';
import { Card, SectionHeader } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import { Notice } from '@/ui/layout/notice';
import { Screen } from '@/ui/layout/screen';

import { goBack } from '../shared/navigation';
import { useIsSample } from '../shared/session';
import type { Previewing } from './use-preview';
import { AREA_ICONS, AREAS, countOf } from './wording';

const SOURCES = ['money', 'habits', 'tasks', 'workouts'] as const;

export function StartScreen({
  refusal,
  isBusy,
  pick,
  onUndo,
}: Previewing & { onUndo: (past: PastImport) => void }): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const isSample = useIsSample();
  const past = useLive(pastImports) ?? [];
  const label = t(isBusy ? 'importing.progress.reading' : 'importing.start.choose');
  return (
    <Screen
      title={t('importing.title')}
      onBack={() => goBack('/settings')}
      footer={
        isSample ? undefined : <Button icon={FileUp} label={label} busy={isBusy} onPress={pick} />
      }
    >
      {refusal && <Notice tone="danger" title={t('importing.refused')} text={refusal} />}
      <Text tone="muted">{t(isSample ? 'importing.start.sample' : 'importing.start.text')}</Text>
      <Card rows>
        {SOURCES.map((area) => (
          <ListRow
            key={area}
            icon={AREA_ICONS[area]}
            tone={area}
            title={t(`importing.start.${area}`)}
            subtitle={
              <Text variant="caption" tone="muted">
                {t(`importing.start.${area}How`)}
              </Text>
            }
          />
        ))}
      </Card>
      {past.length > 0 && (
        <>
          <SectionHeader title={t('importing.past.title')} />
          <Card rows>
            {past.map((record) => (
              <ListRow
                key={record.id}
                icon={AREA_ICONS[AREAS[record.format]]}
                tone={AREAS[record.format]}
                title={record.fileName}
                subtitle={`${countOf(wording, AREAS[record.format], record.count)} · ${format.day(record.day)}`}
                trailing={
                  <IconButton
                    icon={Undo}
                    variant="ghost"
                    label={t('importing.past.undo', { name: record.fileName })}
                    onPress={() => onUndo(record)}
                  />
                }
              />
            ))}
          </Card>
        </>
      )}
    </Screen>
  );
}

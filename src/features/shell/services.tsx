import { type ReactNode, useEffect } from 'react';

import { followCalendar } from '@/data/device-store';
import { useStore } from '@/data/engine/live/live';

import { OnlineServices } from '../account';
import { BackupService, DailyService } from '../backup';
import { useQuickActions } from '../capture';
import { Reminders } from '../reminders';
import { useIsSample } from '../shared/session';
import { WidgetService } from '../widgets';
import { useDroppedFiles } from './use-dropped-files';

/** Background work that lives as long as the open store. Each area adds its own component here. */
export function Services(): ReactNode {
  const store = useStore();
  useQuickActions();
  useDroppedFiles();
  useEffect(() => followCalendar(store), [store]);
  return useIsSample() ? null : (
    <>
      <Reminders />
      <WidgetService />
      <OnlineServices />
      <BackupService />
      <DailyService />
    </>
  );
}

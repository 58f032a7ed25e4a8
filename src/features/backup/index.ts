import { whenSignedIn } from '../shared/when-signed-in';

export { BackupReminder, BackupTroubleNotice } from './backup-notice';
export { CopyOffer } from './copy-offer';
export { DailyService } from './daily-service';
export { DataRows, DeleteAllRow } from './data-rows';

export const BackupService = whenSignedIn(() =>
  import('./backup-service').then((module) => module.BackupService),
);

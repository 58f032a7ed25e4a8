import { QueryClientContext } from '@tanstack/react-query';
import { type ErrorBoundaryProps, router, SplashScreen } from 'expo-router';
import AppWindow from 'lucide-react-native/icons/app-window';
import Compass from 'lucide-react-native/icons/compass';
import Database from 'lucide-react-native/icons/database';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ComponentProps, type ReactNode, useContext, useEffect, useState } from 'react';

import { DATABASE_NAME } from '@/data/device-store';
import { UnknownSchemaError } from '@/data/engine/database/migrate';
import { useText } from '@/i18n';
import { shareDatabaseCopy } from '@/platform/database/database-copy';
import { Column } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { EmptyState } from '@/ui/layout/notice';
import { Screen } from '@/ui/layout/screen';
import { showToast } from '@/ui/overlays/overlays';

import { CopyOffer } from '../backup';
import { openSession } from '../shared/session';

function ProblemScreen({
  cause,
  children,
  ...state
}: ComponentProps<typeof EmptyState> & { cause?: unknown }): ReactNode {
  const { t } = useText();
  const [detailed, setDetailed] = useState(false);
  useEffect(() => void SplashScreen.hideAsync(), []);
  return (
    <Screen>
      <Column grow justify="center">
        <EmptyState {...state}>
          {children}
          {cause instanceof Error && !detailed && (
            <Button
              small
              variant="ghost"
              tone="muted"
              label={t('shell.details')}
              onPress={() => setDetailed(true)}
            />
          )}
          {cause instanceof Error && detailed && (
            <Text variant="caption" align="center" selectable>
              {cause.message}
            </Text>
          )}
        </EmptyState>
      </Column>
    </Screen>
  );
}

export function OtherTabScreen(): ReactNode {
  const { t } = useText();
  return (
    <ProblemScreen
      icon={AppWindow}
      title={t('shell.otherTab.title')}
      text={t('shell.otherTab.body')}
    />
  );
}

export function OpenFailedScreen({ name, error }: { name: string; error: unknown }): ReactNode {
  const { t } = useText();
  const isNewer = error instanceof UnknownSchemaError;
  return (
    <ProblemScreen
      icon={Database}
      tone="warning"
      title={t('shell.openFailed.title')}
      text={t(isNewer ? 'shell.openFailed.newer' : 'shell.openFailed.body')}
      cause={error}
      action={{ label: t('common.retry'), onPress: () => void openSession(name) }}
    >
      <Button
        label={t('shell.openFailed.saveCopy')}
        small
        variant="secondary"
        onPress={() =>
          void shareDatabaseCopy(name).catch(() =>
            showToast(t('shell.openFailed.copyFailed'), 'error'),
          )
        }
      />
      {name === DATABASE_NAME && !isNewer && <CopyOffer cause={error} />}
    </ProblemScreen>
  );
}

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useText();
  const queries = useContext(QueryClientContext);

  function tryAgain(): void {
    // A failed query would otherwise throw its remembered error again.
    queries?.removeQueries({ predicate: ({ state }) => state.status === 'error' });
    void retry();
  }

  return (
    <ProblemScreen
      icon={TriangleAlert}
      tone="warning"
      title={t('shell.crashed.title')}
      text={t('shell.crashed.body')}
      cause={error}
      action={{ label: t('common.retry'), onPress: tryAgain }}
    >
      {queries && router.canGoBack() && (
        <Button label={t('common.back')} small variant="secondary" onPress={router.back} />
      )}
    </ProblemScreen>
  );
}

export function NotFoundScreen(): ReactNode {
  const { t } = useText();
  return (
    <ProblemScreen
      icon={Compass}
      title={t('shell.notFound.title')}
      text={t('shell.notFound.body')}
      action={{ label: t('shell.goHome'), onPress: () => router.dismissTo('/') }}
    />
  );
}

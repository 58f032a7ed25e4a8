import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { DATABASE_NAME } from '@/data/device-store';
import type { Copy } from '@/domain/sync/copies';
import { useText } from '@/i18n';
import { listCopies, replaceWithCopy, setAside } from '@/platform/database/copies';
import { Column } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { ignoreSecondTap } from '@/ui/controls/second-tap';

import { openSession } from '../shared/session';
import { CopyList } from './copy-list';

/** For a database that won't open. Sync stays on, since it brings back what the copy lacks. */
export function CopyOffer({ cause }: { cause: unknown }): ReactNode {
  const { t } = useText();
  const [copies, setCopies] = useState<Copy[]>([]);
  const [isListed, setListed] = useState(false);
  useEffect(() => void listCopies().then(setCopies, console.warn), []);

  function list(): void {
    ignoreSecondTap();
    setListed(true);
  }

  function choose({ name }: Copy): void {
    void openSession(DATABASE_NAME, {
      async whileClosed() {
        await setAside(DATABASE_NAME, cause);
        await replaceWithCopy(DATABASE_NAME, name);
      },
    });
  }

  if (copies.length === 0) {
    return null;
  }
  return isListed ? (
    <Column style={styles.list}>
      <Text variant="caption" align="center">
        {t('backup.copies.offerEffect')}
      </Text>
      <CopyList copies={copies} onChoose={choose} />
    </Column>
  ) : (
    <Button small variant="secondary" label={t('backup.copies.offer')} onPress={list} />
  );
}

const styles = StyleSheet.create({ list: { alignSelf: 'stretch' } });

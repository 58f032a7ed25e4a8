import Link from 'lucide-react-native/icons/link';
import { type ReactNode, useState } from 'react';

import type { Transaction } from '@/data/areas/money/ledger/transactions';
import { listAccounts } from '@/data/areas/money/lists';
import { takeApart } from '@/data/areas/money/matching/take-apart';
import { useLive } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { Column, Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { Chip } from '@/ui/controls/chip';
import { Sheet } from '@/ui/overlays/sheet';

import { useAction } from '../../shared/use-action';
import { SightingRow } from './sighting-row';

interface SourcesChipProps {
  transaction: Pick<Transaction, 'id' | 'sightings'>;
  onTakenApart: () => void;
}

/** For a payment that several sources told of: what each said, and the way to take one apart. */
export function SourcesChip({ transaction, onTakenApart }: SourcesChipProps): ReactNode {
  const { t } = useText();
  const [open, setOpen] = useState(false);
  const accounts = useLive(listAccounts) ?? [];
  const part = useAction(takeApart, {
    message: t('matching.sources.takenApart'),
    undo: true,
    onSaved() {
      setOpen(false);
      onTakenApart();
    },
  });
  const { id, sightings } = transaction;
  if (!sightings) {
    return null;
  }
  return (
    <>
      <Chip
        icon={Link}
        label={t('matching.sources.chip', { count: sightings.length })}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={t('matching.sources.title')} onClose={() => setOpen(false)}>
        <Text tone="muted">{t('matching.sources.text')}</Text>
        {sightings.map((told, at) => (
          <Column key={told.id} gap={0}>
            <SightingRow told={told} witness={told.witness} accounts={accounts} />
            {(at > 0 || sightings.length > 2) && (
              <Row justify="flex-end">
                <Button
                  small
                  variant="tinted"
                  label={t('matching.sources.takeApart')}
                  accessibilityLabel={t('matching.sources.takeApartOf', {
                    note: told.note ?? t('matching.noNote'),
                  })}
                  onPress={() => part.run(id, told.id)}
                />
              </Row>
            )}
          </Column>
        ))}
      </Sheet>
    </>
  );
}

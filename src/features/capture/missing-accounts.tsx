import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { createAccount } from '@/data/areas/money/ledger/accounts';
import { useAppContext } from '@/data/engine/live/live';
import type { AccountSort } from '@/domain/capture/entries';
import { useText } from '@/i18n';
import { Row } from '@/ui/content/stack';
import { Chip } from '@/ui/controls/chip';
import { ignoreSecondTap } from '@/ui/controls/second-tap';

import { useAction } from '../shared/use-action';

/** Once the account exists, the line is read again and finds it. */
export function MissingAccounts({ sorts }: { sorts: AccountSort[] }): ReactNode {
  const { t } = useText();
  const { baseCurrency: currency } = useAppContext().settings;
  const create = useAction(createAccount);
  return (
    sorts.length > 0 && (
      <Row wrap gap={6}>
        {sorts.map((sort) => {
          const name = t(`capture.accountNames.${sort}`);
          const kind = sort === 'savings' ? 'bank' : sort;
          return (
            <Chip
              key={sort}
              icon={Plus}
              label={t('capture.addAccount', { name })}
              onPress={() => {
                ignoreSecondTap();
                void create.run({ name, kind, currency });
              }}
            />
          );
        })}
      </Row>
    )
  );
}

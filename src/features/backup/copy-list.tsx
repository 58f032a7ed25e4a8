import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';

import type { Copy } from '@/domain/sync/copies';
import { useText } from '@/i18n';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';

import { dayAndTime } from './when';

interface CopyListProps {
  copies: Copy[];
  disabled?: boolean;
  onChoose: (copy: Copy) => void;
}

export function CopyList({ copies, disabled, onChoose }: CopyListProps): ReactNode {
  const { t, format } = useText();
  return (
    <Card rows>
      {copies.map((copy) => (
        <ListRow
          key={copy.name}
          icon={History}
          tone={copy.reason === 'daily' ? 'money' : 'habits'}
          title={dayAndTime(format, copy.at)}
          subtitle={t(`backup.copies.reasons.${copy.reason}`)}
          chevron
          disabled={disabled}
          onPress={() => onChoose(copy)}
        />
      ))}
    </Card>
  );
}

import type { ReactNode } from 'react';

import { useText } from '@/i18n';
import { ListRow } from '@/ui/layout/list-row';

import { usePaging } from '../shared/use-paging';

interface PagedRowsProps<Item> {
  items: Item[];
  atFirst?: number;
  children: (item: Item) => ReactNode;
}

/** The first rows of a card, and one that shows more. */
export function PagedRows<Item>({ items, atFirst, children }: PagedRowsProps<Item>): ReactNode {
  const { t } = useText();
  const { limit, showMore } = usePaging(atFirst);
  return (
    <>
      {items.slice(0, limit).map((item) => children(item))}
      {items.length > limit && (
        <ListRow
          title={t('ahead.more', { count: items.length - limit })}
          titleTone="muted"
          chevron
          onPress={() => showMore()}
        />
      )}
    </>
  );
}

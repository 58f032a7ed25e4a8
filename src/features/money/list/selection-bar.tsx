import Hash from 'lucide-react-native/icons/hash';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Trash from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';

import { matchingIds, type TransactionPage } from '@/data/areas/money/ledger/page';
import {
  categoryKindsOf,
  deleteTransactions,
  recategorise,
  tagTransactions,
} from '@/data/areas/money/ledger/transactions';
import { useLive, useStore } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { IconButton } from '@/ui/controls/button';
import { OptionPicker } from '@/ui/pickers/option-picker';
import { themedStyles } from '@/ui/theme/theme';
import { GUTTER, radius, space } from '@/ui/theme/tokens';

import { TagPicker } from '../../shared/tag-picker';
import { useAction } from '../../shared/use-action';
import { categoryOptions } from '../options';
import type { Selection } from './use-selection';

export function SelectionBar({
  selection,
  page,
}: {
  selection: Selection;
  page: TransactionPage;
}): ReactNode {
  const styles = useStyles();
  const { t, format } = useText();
  const store = useStore();
  const [picking, setPicking] = useState(false);
  const ids = [...(selection.ids ?? [])];
  const counted = (count: number): { count: number; shown: string } => ({
    count,
    shown: format.number(count),
  });
  const remove = useAction(deleteTransactions, {
    undo: true,
    message: (_, removed) => t('money.list.deleted', counted(removed.length)),
  });
  const move = useAction(recategorise, {
    undo: true,
    message: (count) => t('money.list.recategorised', counted(count)),
  });
  const [tagIds, setTagIds] = useState<string[] | null>(null);
  const tag = useAction(tagTransactions, {
    undo: true,
    message: (_, tagged) => t('filing.past.applied', counted(tagged.length)),
  });
  const finish = ({ ok }: { ok: boolean }): void => (ok ? selection.set(null) : undefined);
  const kinds = useLive(categoryKindsOf, ids) ?? [];
  const fitting = page.categories.filter(({ kind }) => kinds.includes(kind));
  const none = ids.length === 0;

  function addTags(chosen: string[]): void {
    setTagIds(null);
    if (chosen.length > 0) {
      void tag.run(ids, chosen).then(finish);
    }
  }

  return (
    <Row wrap gap={0} justify="flex-end" style={styles.bar}>
      <IconButton
        icon={X}
        variant="ghost"
        label={t('money.list.stopSelecting')}
        onPress={() => selection.set(null)}
      />
      <Text
        variant="strong"
        grow
        aria-live="polite"
        maxFontSizeMultiplier={1.3}
        style={styles.count}
      >
        {t('money.list.selected', counted(ids.length))}
      </Text>
      <IconButton
        icon={ListChecks}
        variant="ghost"
        tone="text"
        label={t('money.list.selectAll')}
        onPress={() => void store.read(matchingIds, page.filter).then(selection.set)}
      />
      <IconButton
        icon="tag"
        variant="ghost"
        tone="text"
        disabled={none || fitting.length === 0}
        label={t('money.list.recategorise')}
        onPress={() => setPicking(true)}
      />
      <IconButton
        icon={Hash}
        variant="ghost"
        tone="text"
        disabled={none}
        label={t('tags.title')}
        onPress={() => setTagIds([])}
      />
      <IconButton
        icon={Trash}
        variant="ghost"
        tone="danger"
        disabled={none}
        label={t('common.delete')}
        onPress={() => void remove.run(ids).then(finish)}
      />
      {tagIds && (
        <TagPicker
          value={tagIds}
          onChange={setTagIds}
          onDone={addTags}
          onClose={() => setTagIds(null)}
        />
      )}
      {picking && (
        <OptionPicker
          title={t('money.list.recategorise')}
          options={categoryOptions(fitting, null)}
          value={null}
          onChange={(categoryId) => void move.run(ids, categoryId, page.filter).then(finish)}
          onClose={() => setPicking(false)}
        />
      )}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  count: { minWidth: 140 },
  bar: {
    marginHorizontal: GUTTER,
    marginBottom: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.raised,
  },
}));

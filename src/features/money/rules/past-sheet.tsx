import { type ReactNode, useEffect, useState } from 'react';

import { listCategories } from '@/data/areas/money/lists';
import { applyToPast, previewPast } from '@/data/areas/money/rules/past';
import { useLive } from '@/data/engine/live/live';
import { byId } from '@/domain/collections';
import { minor } from '@/domain/money/amount';
import { joinParts } from '@/domain/text';
import { useText } from '@/i18n';
import { Column } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { ListRow, SwitchRow } from '@/ui/layout/list-row';
import { Sheet } from '@/ui/overlays/sheet';
import { space } from '@/ui/theme/tokens';
import { useLatest } from '@/ui/use-latest';

import { categoryName } from '../../shared/names';
import { useAction } from '../../shared/use-action';
import { useSnapshot } from '../../shared/use-snapshot';
import { verdictWords } from './wording';

/** Shows what a rule that was just saved would change in the past. With nothing, it closes unseen. */
export function PastSheet({ ruleId, onClose }: { ruleId: string; onClose: () => void }): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const past = useSnapshot(previewPast, ruleId);
  const categories = byId(useLive(listCategories) ?? []);
  const [overOwn, setOverOwn] = useState(false);
  const counted = (count: number) => ({ count, shown: format.number(count) });
  const apply = useAction(applyToPast, {
    message: (count) => t('filing.past.applied', counted(count)),
    undo: true,
    onSaved: onClose,
  });
  const close = useLatest(onClose);
  const isIdle = past === null;
  useEffect(() => (isIdle ? close() : undefined), [isIdle, close]);
  if (!past) {
    return null;
  }

  const { count, rows } = overOwn ? past.all : past.open;
  const footer = (
    <Column gap={space.sm}>
      <Button
        label={t('filing.past.apply')}
        disabled={count === 0}
        onPress={() => void apply.run(ruleId, overOwn)}
      />
      <Button variant="secondary" label={t('filing.past.skip')} onPress={onClose} />
    </Column>
  );
  return (
    <Sheet title={t('filing.past.title')} footer={footer} onClose={onClose}>
      <Column gap={0}>
        <Text aria-live="polite">{t('filing.past.count', counted(count))}</Text>
        <Text variant="strong" tone="accent">
          {verdictWords(wording, past.rule)}
        </Text>
        {past.own > 0 && (
          <SwitchRow
            title={t('filing.past.own', counted(past.own))}
            value={overOwn}
            onChange={setOverOwn}
          />
        )}
        {rows.map(({ id, day, note, type, amount, currency, categoryId }) => {
          const category = categoryName(t, categories.get(categoryId ?? ''));
          return (
            <ListRow
              key={id}
              title={note ?? category}
              subtitle={joinParts(format.day(day), note && category)}
              value={format.money(minor(type === 'expense' ? -amount : amount), currency, {
                signed: true,
              })}
            />
          );
        })}
        {count > rows.length && rows.length > 0 && (
          <Text variant="caption">{t('filing.past.andMore', counted(count - rows.length))}</Text>
        )}
      </Column>
    </Sheet>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Offer } from '@/data/transfer/importing/money-plan';
import type { PlannedRow } from '@/data/transfer/importing/money-rows';
import type { Unclaimed } from '@/data/transfer/importing/unclaimed';
import { toggled } from '@/domain/collections';
import { minor } from '@/domain/money/amount';
import { joinParts } from '@/domain/text';
import { useText } from '@/i18n';
import { Column, Row } from '@/ui/content/stack';
import { Check } from '@/ui/controls/check';
import { Chip } from '@/ui/controls/chip';
import { ListRow } from '@/ui/layout/list-row';

import type { Previewing } from './use-preview';

interface Choosing extends Pick<Previewing, 'choices' | 'choose'> {
  accountNames: Map<string, string>;
}

interface FileRowProps {
  planned: PlannedRow;
  subtitle?: string;
  leading?: ReactNode;
}

function FileRow({ planned, ...row }: FileRowProps): ReactNode {
  const { t, format } = useText();
  return (
    <ListRow
      {...row}
      title={planned.row.note || t('importing.preview.noNote')}
      value={format.money(planned.amount, planned.currency, { signed: true })}
      detail={format.day(planned.day, 'short')}
    />
  );
}

/** A row beside the record that is, or may be, the same payment or its transfer's other side. */
export function OfferRow({
  offer,
  choices,
  choose,
  accountNames,
}: Choosing & { offer: Offer }): ReactNode {
  const { t, format } = useText();
  const { planned, match, isTransfer, isInstalment } = offer;
  const { other } = match;
  const { index } = planned;
  const noNote = t('importing.preview.noNote');
  const note = planned.row.note || noNote;
  const account = accountNames.get(other.accountId) ?? '';
  const told = { account, note: other.note ?? noNote, day: format.day(other.day, 'short') };
  const subtitle = isTransfer
    ? t('importing.preview.otherSide', told)
    : joinParts(
        t(`importing.preview.${isInstalment ? 'instalmentOf' : 'yours'}`, told),
        other.amount !== Math.abs(planned.amount) && format.money(other.amount, other.currency),
        other.accountId !== planned.accountId && account,
      );
  const label = t(`importing.preview.${isTransfer ? 'isTransfer' : 'same'}`, { note });
  const { separate, same = [] } = choices;
  const answer = (isSame: boolean): void => {
    const without = (list: number[]): number[] => list.filter((at) => at !== index);
    choose({
      separate: isSame ? without(separate) : [...without(separate), index],
      same: isSame ? [...without(same), index] : without(same),
    });
  };
  if (match.certainty === 'sure') {
    const check = <Check label={label} checked={!separate.includes(index)} onChange={answer} />;
    return <FileRow planned={planned} subtitle={subtitle} leading={check} />;
  }
  return (
    <Column gap={0}>
      <FileRow planned={planned} subtitle={subtitle} />
      <View role="radiogroup" aria-label={label}>
        <Row wrap gap={6}>
          <Chip
            role="radio"
            label={t(isTransfer ? 'importing.preview.transfer' : 'matching.list.same')}
            selected={
              !separate.includes(index) && (match.certainty === 'likely' || same.includes(index))
            }
            onPress={() => answer(true)}
          />
          <Chip
            role="radio"
            label={t('matching.list.different')}
            selected={separate.includes(index)}
            onPress={() => answer(false)}
          />
        </Row>
      </View>
    </Column>
  );
}

export function DeletedRow({
  planned,
  choices,
  choose,
}: Choosing & { planned: PlannedRow }): ReactNode {
  const { t } = useText();
  const { revived = [] } = choices;
  const check = (
    <Check
      label={t('importing.preview.bringBack', { note: planned.row.note })}
      checked={revived.includes(planned.index)}
      onChange={() => choose({ revived: toggled(revived, planned.index) })}
    />
  );
  return <FileRow planned={planned} leading={check} />;
}

export function MovedRow(props: Choosing & { unclaimed: Unclaimed }): ReactNode {
  const { t, format } = useText();
  const { unclaimed, choices, choose, accountNames } = props;
  const { entry, account } = unclaimed;
  const { staying = [] } = choices;
  const note = entry.note ?? t('importing.preview.noNote');
  const amount = minor(Math.sign(entry.accountAmount) * entry.amount);
  return (
    <ListRow
      leading={
        <Check
          label={t('importing.preview.move', { note })}
          checked={!staying.includes(entry.id)}
          onChange={() => choose({ staying: toggled(staying, entry.id) })}
        />
      }
      title={note}
      subtitle={[accountNames.get(entry.accountId), account.name].join(' → ')}
      value={format.money(amount, entry.currency, { signed: true })}
      detail={format.day(entry.day, 'short')}
    />
  );
}

import Tick from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import type { Person } from '@/data/areas/money/lists';
import { personNamed } from '@/data/areas/money/people/actions';
import { type Money, ZERO } from '@/domain/money/amount';
import { type DraftShare, readShares } from '@/domain/money/people/share-draft';
import { divide, type Sharing, tidyShares } from '@/domain/money/people/shares';
import type { EntryType } from '@/domain/money/transactions';
import { fold } from '@/domain/text';
import { MAX_NAME_LENGTH } from '@/domain/validation';
import { useText } from '@/i18n';
import { Column, Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { Chip } from '@/ui/controls/chip';
import { ChipField } from '@/ui/controls/chip-field';
import { FieldError } from '@/ui/controls/field';
import { Segmented } from '@/ui/controls/segmented';
import { SearchField } from '@/ui/controls/text-field';
import { ListRow } from '@/ui/layout/list-row';
import { Sheet } from '@/ui/overlays/sheet';
import { space } from '@/ui/theme/tokens';

import { AmountField } from '../../shared/amount-field';
import { useAction } from '../../shared/use-action';
import { personName } from './wording';

const MAX_OFFERED = 12;
const USER = 'user';
const WAYS = ['equally', 'byAmounts'] as const;

export interface ShareProps {
  payment: Money & Sharing & { type: EntryType };
  /** The bank has it in the user's account, so nobody else can have paid it. */
  isBanked?: boolean;
  onChange: (sharing: Required<Sharing>) => void;
}

/** Who a payment is between, how much is each one's, and who made it. */
export function ShareSheet(
  props: ShareProps & { people: Person[]; onClose: () => void },
): ReactNode {
  const { payment, people, isBanked, onChange, onClose } = props;
  const { t, format } = useText();
  const { currency } = payment;
  const [drafts, setDrafts] = useState<DraftShare[]>(() =>
    (payment.shares ?? [{ personId: null, amount: null }]).map(({ personId, amount }) => ({
      personId,
      amount: amount ? format.amountInput(amount, currency) : '',
    })),
  );
  const [way, setWay] = useState(WAYS[Number(drafts.some(({ amount }) => amount))] ?? 'equally');
  const [paidById, setPaidBy] = useState(payment.paidById ?? null);
  const [typed, setTyped] = useState('');
  const add = useAction(personNamed);

  const read = (all: DraftShare[]): ReturnType<typeof readShares> =>
    readShares(
      way === 'equally' ? all.map((draft) => ({ ...draft, amount: '' })) : all,
      payment,
      format.marks,
    );
  const { shares, problems } = read(drafts);
  const isSound = Object.keys(problems).length === 0;
  const sizes = isSound && payment.amount > 0 ? divide(payment.amount, shares) : [];
  const isIn = (id: string | null): boolean => drafts.some(({ personId }) => personId === id);
  const nameOf = (id: string | null): string => (id ? personName(people, id) : t('people.you'));
  const wanted = fold(typed.trim());
  const offered = people
    .filter(({ id, name, archived }) => (!archived || isIn(id)) && fold(name).includes(wanted))
    .filter(({ id }, at) => at < MAX_OFFERED || isIn(id));
  const payers = people.filter(({ id }) => isIn(id) || id === paidById);
  const isOut = payment.type === 'expense';

  function toggle(personId: string | null): void {
    const others = drafts.filter((draft) => draft.personId !== personId);
    setDrafts(isIn(personId) ? others : [...others, { personId, amount: '' }]);
    setTyped('');
  }

  /** Returns the shares with the person whose name was typed. */
  async function addTyped(): Promise<DraftShare[]> {
    const outcome = wanted ? await add.run(typed) : undefined;
    if (!outcome?.ok) {
      return drafts;
    }
    const { id } = outcome.value;
    const all = isIn(id) ? drafts : [...drafts, { personId: id, amount: '' }];
    setDrafts(all);
    setTyped('');
    return all;
  }

  function apply(all: DraftShare[]): boolean {
    const final = read(all);
    const isReadable = Object.keys(final.problems).length === 0;
    if (isReadable) {
      onChange({ shares: tidyShares(final.shares), paidById });
    }
    return isReadable;
  }

  async function finish(): Promise<void> {
    if (apply(await addTyped())) {
      onClose();
    }
  }

  const search = (
    <SearchField
      label={t('people.find')}
      autoFocus={people.length === 0}
      autoCapitalize="words"
      value={typed}
      maxLength={MAX_NAME_LENGTH}
      returnKeyType="done"
      submitBehavior="submit"
      onChangeText={setTyped}
      onSubmitEditing={addTyped}
    />
  );
  const footer = (
    <Column gap={space.xs}>
      <FieldError error={problems.shares && format.problem(problems.shares)} />
      <Button label={t('common.done')} onPress={finish} />
    </Column>
  );
  return (
    <Sheet
      tall
      title={t('people.share.title')}
      header={search}
      footer={footer}
      onClose={() => {
        apply(drafts);
        onClose();
      }}
    >
      <Row wrap gap={6}>
        {[null, ...offered.map(({ id }) => id)].map((id) => (
          <Chip
            key={id}
            role="checkbox"
            label={nameOf(id)}
            icon={isIn(id) ? Tick : undefined}
            selected={isIn(id)}
            onPress={() => toggle(id)}
          />
        ))}
        {wanted !== '' && !offered.some(({ name }) => fold(name) === wanted) && (
          <Chip
            icon={Plus}
            label={t('people.addNamed', { name: typed.trim() })}
            onPress={addTyped}
          />
        )}
      </Row>
      {payers.length > 0 && isIn(null) && !paidById && (
        <Text variant="caption">{t(isOut ? 'people.share.outHint' : 'people.share.inHint')}</Text>
      )}
      {payers.length > 0 && !isBanked && (
        <ChipField
          label={t(isOut ? 'people.share.paidBy' : 'people.share.receivedBy')}
          options={[null, ...payers.map(({ id }) => id)].map((id) => ({
            value: id ?? USER,
            label: nameOf(id),
          }))}
          value={paidById ?? USER}
          onChange={(id) => setPaidBy(id === USER ? null : id)}
        />
      )}
      {drafts.length > 1 && (
        <Segmented
          label={t('people.share.how')}
          options={WAYS.map((value) => ({ value, label: t(`people.share.${value}`) }))}
          value={way}
          onChange={setWay}
        />
      )}
      <Column gap={way === 'equally' ? 0 : space.sm}>
        {(payers.length > 0 ? drafts : []).map((draft, at) =>
          way === 'equally' ? (
            <ListRow
              key={`${at} ${draft.personId}`}
              title={nameOf(draft.personId)}
              value={format.money(sizes[at] ?? ZERO, currency)}
            />
          ) : (
            <AmountField
              key={`${at} ${draft.personId}`}
              label={nameOf(draft.personId)}
              allowZero
              currency={currency}
              value={draft.amount}
              placeholder={format.amountInput(sizes[at] ?? ZERO, currency)}
              error={problems[at] && format.problem(problems[at])}
              onChangeText={(amount) =>
                setDrafts(drafts.map((other) => (other === draft ? { ...draft, amount } : other)))
              }
            />
          ),
        )}
      </Column>
      {way === 'byAmounts' && <Text variant="caption">{t('people.share.restHint')}</Text>}
    </Sheet>
  );
}

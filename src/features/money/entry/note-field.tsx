import History from 'lucide-react-native/icons/history';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { knownNotes } from '@/data/areas/money/ledger/recent';
import { knownPayees } from '@/data/areas/money/payees/habits';
import { useStore } from '@/data/engine/live/live';
import { payeeInNote } from '@/domain/capture/tidy';
import type { KnownPayee } from '@/domain/money/filing/payees';
import { type KnownNote, recallCategories, suggestNotes } from '@/domain/money/notes';
import { categoryKindOf } from '@/domain/money/transactions';
import { useText } from '@/i18n';
import { Chip } from '@/ui/controls/chip';
import { TextField } from '@/ui/controls/text-field';

import { ChipScroller } from '../chip-scroller';
import type { TransactionForm } from './use-entry';

const SUGGESTIONS = 6;
const LABEL_LENGTH = 40;

interface NoteFieldProps {
  entry: TransactionForm;
  label: string;
  error: string | undefined;
}

export function NoteField({ entry, label, error }: NoteFieldProps): ReactNode {
  const { t } = useText();
  const store = useStore();
  const [known, setKnown] = useState<KnownNote[]>();
  const [payees, setPayees] = useState<KnownPayee[]>([]);
  const [suggesting, setSuggesting] = useState(false);
  // Typing on from "Bus" to "Business lunch" must take back the category that "Bus" brought.
  const categoryBefore = useRef(entry.draft.categoryId);
  const recall = useMemo(() => recallCategories(known ?? []), [known]);
  const { type, note, parts } = entry.draft;
  const kind = categoryKindOf(type);
  const ofKind = suggesting
    ? (known ?? []).filter((earlier) => categoryKindOf(earlier.type) === kind)
    : [];
  const suggestions = suggestNotes(ofKind, note, SUGGESTIONS);

  function focus(): void {
    categoryBefore.current = entry.draft.categoryId;
    setSuggesting(true);
    if (!known) {
      void store.read(knownNotes).then(setKnown);
      void store.read(knownPayees).then(setPayees);
    }
  }

  function write(text: string): void {
    const before = entry.categories.find(({ id }) => id === categoryBefore.current);
    const fallback = before?.kind === kind ? before.id : null;
    const payee = payeeInNote(payees, text);
    const implied = kind && (recall(text, kind) ?? payee?.known?.usual[kind] ?? fallback);
    entry.setNote(text, parts.length === 0 ? implied : null, payee);
  }

  function choose({ note: text, categoryId, accountId, toAccountId }: KnownNote): void {
    const inUse = (wanted: string | null): boolean =>
      entry.accounts.some(({ id, archived }) => id === wanted && !archived);
    if (
      type === 'transfer' &&
      entry.draft.accountGuessed &&
      inUse(accountId) &&
      inUse(toAccountId)
    ) {
      entry.set({ note: text, accountId, toAccountId });
    } else {
      entry.setNote(text, parts.length === 0 ? categoryId : null, payeeInNote(payees, text));
    }
    setSuggesting(false);
    Keyboard.dismiss();
  }

  return (
    <>
      <TextField
        label={label}
        hideLabel
        icon="pencil"
        returnKeyType="done"
        autoComplete="off"
        value={note}
        error={error}
        onChangeText={write}
        onFocus={focus}
      />
      {suggestions.length > 0 && (
        <ChipScroller label={t('money.entry.earlierNotes')}>
          {suggestions.map((earlier) => (
            <Chip
              key={`${earlier.type} ${earlier.folded}`}
              icon={History}
              label={earlier.note.slice(0, LABEL_LENGTH)}
              onPress={() => choose(earlier)}
            />
          ))}
        </ChipScroller>
      )}
    </>
  );
}

import type { ReactNode } from 'react';

import type { MoneyEntry } from '@/domain/capture/entries';
import type { Currency } from '@/domain/money/currency';
import { useText } from '@/i18n';
import { TextField } from '@/ui/controls/text-field';

import { AmountField } from '../shared/amount-field';
import type { EditorProps } from './editor-props';
import { FieldPair } from './field-pair';
import { NumberField } from './number-field';

/** The fields for what the line said of instalments, people and tags. An emptied one is dropped. */
export function TermsFields({
  entry,
  errors,
  currency,
  onChange,
}: EditorProps<MoneyEntry> & { currency: Currency }): ReactNode {
  const { t } = useText();
  const set = (patch: Partial<MoneyEntry>): void => onChange({ ...entry, ...patch });
  const { instalments, sharing, person, payee, tags } = entry;
  return (
    <>
      {person !== undefined && (
        <TextField
          label={t('capture.terms.person')}
          value={person}
          onChangeText={(name) => set({ person: name })}
        />
      )}
      {instalments && (
        <NumberField
          label={t('capture.terms.instalments')}
          value={instalments.count}
          error={errors.instalments}
          onChange={(count) => set({ instalments: { ...instalments, count: count ?? 1 } })}
        />
      )}
      {sharing && (
        <>
          <TextField
            label={t('capture.terms.people')}
            hint={t('capture.terms.commas')}
            value={sharing.people.join(',')}
            onChangeText={(names) => set({ sharing: { ...sharing, people: names.split(',') } })}
          />
          <FieldPair>
            <AmountField
              label={t('capture.terms.ownShare')}
              placeholder={t('capture.terms.equal')}
              currency={currency}
              value={sharing.ownShare ?? ''}
              error={errors.shares}
              onChangeText={(typed) => set({ sharing: { ...sharing, ownShare: typed || null } })}
            />
            <TextField
              label={t('capture.terms.paidBy')}
              placeholder={t('capture.terms.you')}
              value={sharing.paidBy ?? ''}
              onChangeText={(name) => set({ sharing: { ...sharing, paidBy: name || null } })}
            />
          </FieldPair>
        </>
      )}
      {typeof payee === 'string' && (
        <TextField
          label={t('capture.terms.payee')}
          value={payee}
          onChangeText={(name) => set({ payee: name })}
        />
      )}
      {tags && (
        <TextField
          label={t('capture.terms.tags')}
          hint={t('capture.terms.commas')}
          value={tags.join(',')}
          onChangeText={(names) => set({ tags: names.split(',') })}
        />
      )}
    </>
  );
}

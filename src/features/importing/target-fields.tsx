import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import type { Account } from '@/data/areas/money/lists';
import type { Target } from '@/data/transfer/importing/targets';
import { ACCOUNT_KINDS } from '@/domain/money/accounts';
import type { Problem } from '@/domain/problems';
import { fold, joinParts } from '@/domain/text';
import { MAX_NAME_LENGTH } from '@/domain/validation';
import { useText } from '@/i18n';
import { Column } from '@/ui/content/stack';
import { TextField } from '@/ui/controls/text-field';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import { CurrencyField } from '@/ui/pickers/currency-picker';
import { OptionField } from '@/ui/pickers/option-picker';
import { space } from '@/ui/theme/tokens';

const NEW = 'new';

/** What stands in the way of making a target's account. */
export function nameProblem(
  target: Target,
  targets: Target[],
  accounts: Account[],
): Problem | null {
  const name = fold(target.name.trim());
  const others = [...accounts, ...targets.filter((other) => other !== target && !other.accountId)];
  if (target.accountId || target.isOpen) {
    return null;
  }
  if (name === '') {
    return { code: 'required' };
  }
  return others.some((other) => fold(other.name.trim()) === name) ? { code: 'nameTaken' } : null;
}

interface TargetFieldsProps {
  target: Target;
  targets: Target[];
  accounts: Account[];
  onChange: (target: Target, changes: Partial<Target>) => void;
}

function TargetFields({ target, targets, accounts, onChange }: TargetFieldsProps): ReactNode {
  const { t, format } = useText();
  const problem = nameProblem(target, targets, accounts);
  const options = accounts
    .filter(({ id, archived }) => !archived || id === target.accountId)
    .map(({ id, name, currency }) => ({ value: id, label: name, detail: currency }));
  return (
    <Column gap={space.md}>
      <OptionField
        label={
          targets.length > 1
            ? t('importing.account.named', { label: target.label })
            : t('importing.account.label')
        }
        placeholder={t('importing.account.choose')}
        value={target.isOpen ? null : (target.accountId ?? NEW)}
        options={[...options, { value: NEW, label: t('importing.account.new'), icon: Plus }]}
        onChange={(id) => onChange(target, { accountId: id === NEW ? null : id })}
      />
      {!target.accountId && !target.isOpen && (
        <>
          <TextField
            label={t('importing.account.name')}
            value={target.name}
            maxLength={MAX_NAME_LENGTH}
            error={problem ? format.problem(problem) : undefined}
            onChangeText={(name) => onChange(target, { name })}
          />
          <OptionField
            label={t('importing.account.kind')}
            value={target.kind}
            options={ACCOUNT_KINDS.map((kind) => ({
              value: kind,
              label: t(`money.accounts.kinds.${kind}`),
            }))}
            onChange={(kind) => onChange(target, { kind })}
          />
          <CurrencyField
            label={t('importing.account.currency')}
            value={target.currency}
            onChange={(currency) => onChange(target, { currency })}
          />
        </>
      )}
    </Column>
  );
}

/** One account shows its fields. Several show a line each, which opens when pressed. */
export function TargetCard(props: Omit<TargetFieldsProps, 'target'>): ReactNode {
  const { t } = useText();
  const { targets, accounts } = props;
  const [opened, setOpened] = useState<string[]>([]);
  const summaryOf = ({ accountId, kind, currency }: Target): string =>
    accounts.find(({ id }) => id === accountId)?.name ??
    joinParts(t('importing.account.new'), t(`money.accounts.kinds.${kind}`), currency);
  return (
    targets.length > 0 && (
      <Card>
        {targets.map((target) =>
          targets.length === 1 || opened.includes(target.label) ? (
            <TargetFields key={target.label} {...props} target={target} />
          ) : (
            <ListRow
              key={target.label}
              icon="landmark"
              tone={nameProblem(target, targets, accounts) ? 'danger' : 'money'}
              title={target.label || target.name}
              subtitle={
                nameProblem(target, targets, accounts) ? t('problems.nameTaken') : summaryOf(target)
              }
              chevron
              onPress={() => setOpened([...opened, target.label])}
            />
          ),
        )}
      </Card>
    )
  );
}

import Tick from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { Account } from '@/data/areas/money/lists';
import { useText } from '@/i18n';
import { Row } from '@/ui/content/stack';
import { Chip } from '@/ui/controls/chip';
import { OptionPicker } from '@/ui/pickers/option-picker';

import { optionsOf } from './editor-props';

const CHIPS_SHOWN = 3;

interface AccountChipsProps {
  /** The likeliest first. */
  accounts: Account[];
  value: string | null;
  onChange: (accountId: string) => void;
}

/** The likely accounts, a tap each. A chip stays where it is when another is chosen. */
export function AccountChips({ accounts, value, onChange }: AccountChipsProps): ReactNode {
  const { t } = useText();
  const [picking, setPicking] = useState(false);
  const likely = accounts.slice(0, CHIPS_SHOWN);
  const chosen = accounts.find(({ id }) => id === value);
  const shown = !chosen || likely.includes(chosen) ? likely : [...likely.slice(0, -1), chosen];
  return (
    <View role="radiogroup" aria-label={t('matching.guess.label')}>
      <Row wrap gap={6}>
        {shown.map(({ id, name }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            icon={id === value ? Tick : undefined}
            selected={id === value}
            onPress={() => onChange(id)}
          />
        ))}
        {accounts.length > shown.length && (
          <Chip
            role="radio"
            label="…"
            accessibilityLabel={t('matching.guess.other')}
            onPress={() => setPicking(true)}
          />
        )}
      </Row>
      {picking && (
        <OptionPicker
          title={t('matching.guess.label')}
          options={optionsOf(accounts)}
          value={value}
          onChange={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}

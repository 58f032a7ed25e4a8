import { type ReactNode, useState } from 'react';

import { CURRENCIES, type Currency } from '@/domain/money/currency';
import { useText } from '@/i18n';
import { currencyName } from '@/i18n/currency-names';

import { SelectField } from '../controls/field';
import { OptionPicker, type PickerFieldProps, type PickerProps } from './option-picker';

const COMMON = ['USD', 'EUR', 'GBP', 'MXN', 'ARS', 'COP', 'CLP', 'PEN', 'CAD', 'AUD', 'JPY'];

interface Suggested {
  /** Listed first, such as the currencies that the user already has. */
  suggested?: readonly Currency[];
}

export function CurrencyPicker({
  title,
  suggested = [],
  ...picker
}: PickerProps<Currency> & Suggested): ReactNode {
  const { t, language } = useText();
  const options = [...new Set([picker.value, ...suggested, ...COMMON, ...CURRENCIES])].map(
    (code) => ({
      value: code,
      label: currencyName(code, language),
      detail: code,
    }),
  );
  return <OptionPicker {...picker} title={title ?? t('common.currency')} options={options} />;
}

export function CurrencyField({
  value,
  onChange,
  suggested,
  ...field
}: PickerFieldProps<Currency> & Suggested): ReactNode {
  const { language } = useText();
  const [open, setOpen] = useState(false);
  return (
    <>
      <SelectField
        {...field}
        icon="coins"
        value={`${value} · ${currencyName(value, language)}`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <CurrencyPicker
          title={field.label}
          value={value}
          suggested={suggested}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

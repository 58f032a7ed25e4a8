import type { ReactNode } from 'react';

import { Row } from '../content/stack';
import { Chip } from './chip';
import { Field } from './field';
import type { Choice } from './segmented';

/** One choice among a few, all in view. */
export function ChipField<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  hint,
}: Choice<Value> & { hint?: string }): ReactNode {
  return (
    <Field label={label} hint={hint}>
      <Row wrap gap={6} role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            icon={option.icon}
            tone={option.tone}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

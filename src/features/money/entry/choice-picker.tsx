import { type Href, router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useEffect, useState } from 'react';

import { Button } from '@/ui/controls/button';
import type { Option } from '@/ui/controls/segmented';
import { OptionPicker, type PickerProps } from '@/ui/pickers/option-picker';
import { useLatest } from '@/ui/use-latest';

interface ChoicePickerProps extends PickerProps<string | null, string> {
  title: string;
  options: Option<string>[];
  /** The form that makes another. */
  create: { label: string; href: Href };
}

/** Picks an account or a category. One that is made from here is chosen at once. */
export function ChoicePicker({ create, ...picker }: ChoicePickerProps): ReactNode {
  const [before, setBefore] = useState<string[]>();
  const made = before && picker.options.find(({ value }) => !before.includes(value))?.value;
  const choose = useLatest((id: string) => {
    picker.onClose();
    picker.onChange(id);
  });
  useEffect(() => (made ? choose(made) : undefined), [made, choose]);

  function startMaking(): void {
    setBefore(picker.options.map(({ value }) => value));
    router.push(create.href);
  }

  return (
    <OptionPicker
      {...picker}
      footer={
        <Button small variant="secondary" icon={Plus} label={create.label} onPress={startMaking} />
      }
    />
  );
}

import { type ReactNode, useState } from 'react';

import { MAX_NAME_LENGTH } from '@/domain/validation';
import { useText } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { TextField } from '@/ui/controls/text-field';
import { Sheet } from '@/ui/overlays/sheet';

interface NameSheetProps {
  title: string;
  name?: string;
  error: string | undefined;
  onSave: (name: string) => unknown;
  onClose: () => void;
}

export function NameSheet({ title, name = '', error, onSave, onClose }: NameSheetProps): ReactNode {
  const { t } = useText();
  const [typed, setTyped] = useState(name);
  const save = (): void => void onSave(typed);
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <TextField
        label={t('common.name')}
        autoFocus
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        value={typed}
        error={error}
        onChangeText={setTyped}
        onSubmitEditing={save}
      />
    </Sheet>
  );
}

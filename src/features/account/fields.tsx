import AtSign from 'lucide-react-native/icons/at-sign';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useText } from '@/i18n';
import { IconButton } from '@/ui/controls/button';
import { TextField, type TextFieldProps } from '@/ui/controls/text-field';
import { space } from '@/ui/theme/tokens';

type FieldProps = Partial<TextFieldProps>;

export const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

export function EmailField(props: FieldProps): ReactNode {
  const { t } = useText();
  return (
    <TextField
      label={t('online.account.email')}
      inputMode="email"
      autoComplete="email"
      {...AS_TYPED}
      {...props}
    />
  );
}

export function HandleField(props: FieldProps): ReactNode {
  const { t } = useText();
  return (
    <TextField
      label={t('online.account.handle')}
      hint={t('online.account.handleHint')}
      icon={AtSign}
      autoComplete="off"
      {...AS_TYPED}
      {...props}
    />
  );
}

export function PasswordField({ isNew, ...props }: FieldProps & { isNew?: boolean }): ReactNode {
  const { t } = useText();
  const [shown, setShown] = useState(false);
  const toggle = (
    <IconButton
      icon={shown ? EyeOff : Eye}
      variant="ghost"
      label={t(shown ? 'online.account.hidePassword' : 'online.account.showPassword')}
      onPress={() => setShown(!shown)}
      style={styles.toggle}
    />
  );
  return (
    <TextField
      label={t('online.account.password')}
      hint={isNew ? t('online.account.passwordHint') : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      secureTextEntry={!shown}
      suffix={toggle}
      {...AS_TYPED}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ toggle: { marginRight: -space.md } });

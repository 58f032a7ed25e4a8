import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Look } from '@/domain/habits/look';
import { useText } from '@/i18n';
import { IconTile } from '@/ui/content/icon';
import { Button } from '@/ui/controls/button';
import { Touchable } from '@/ui/controls/touchable';
import { Sheet } from '@/ui/overlays/sheet';
import { ColorField, IconField } from '@/ui/pickers/appearance-pickers';
import { radius, space, TARGET } from '@/ui/theme/tokens';

/** The icon at the end of a name's field. A tap changes it, or its colour. */
export function LookButton({
  look: { icon, color },
  onChange,
}: {
  look: Look;
  onChange: (picked: Partial<Look>) => void;
}): ReactNode {
  const { t } = useText();
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const title = t('habits.form.look');
  return (
    <>
      <Touchable
        label={`${title}: ${t(`ui.icons.${icon}`)}, ${t(`ui.colors.${color}`)}`}
        onPress={() => setOpen(true)}
        style={styles.target}
      >
        <IconTile icon={icon} tone={color} />
      </Touchable>
      {isOpen && (
        <Sheet
          title={title}
          onClose={close}
          footer={<Button label={t('common.done')} onPress={close} />}
        >
          <IconField value={icon} tone={color} onChange={(picked) => onChange({ icon: picked })} />
          <ColorField value={color} onChange={(picked) => onChange({ color: picked })} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -space.md,
    borderRadius: radius.control,
  },
});

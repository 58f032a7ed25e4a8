import Tick from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLOR_NAMES, type ColorName, ICON_NAMES, type IconName } from '@/domain/appearance';
import { useText } from '@/i18n';

import { Icon, IconTile } from '../content/icon';
import { Row } from '../content/stack';
import { Field, SelectField } from '../controls/field';
import { Touchable } from '../controls/touchable';
import { Sheet } from '../overlays/sheet';
import { useColors } from '../theme/theme';
import { radius, TARGET, tint, type Tone } from '../theme/tokens';

export function ColorField({
  value,
  onChange,
}: {
  value: ColorName;
  onChange: (color: ColorName) => void;
}): ReactNode {
  const colors = useColors();
  const { t } = useText();
  return (
    <Field label={t('common.color')}>
      <Row wrap gap={0} role="radiogroup" aria-label={t('common.color')} style={styles.swatches}>
        {COLOR_NAMES.map((name) => (
          <Touchable
            key={name}
            role="radio"
            aria-checked={name === value}
            label={t(`ui.colors.${name}`)}
            onPress={() => onChange(name)}
            style={styles.swatchTarget}
          >
            <View
              style={[
                styles.swatch,
                { backgroundColor: name === value ? colors[name] : tint(colors[name]) },
              ]}
            >
              {name === value ? (
                <Icon icon={Tick} tone="background" size={18} strokeWidth={3} />
              ) : (
                <View style={[styles.dot, { backgroundColor: colors[name] }]} />
              )}
            </View>
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

interface IconFieldProps {
  value: IconName;
  onChange: (icon: IconName) => void;
  tone?: Tone;
  grow?: boolean;
}

export function IconField({ value, onChange, tone = 'accent', grow }: IconFieldProps): ReactNode {
  const { t } = useText();
  const [open, setOpen] = useState(false);

  function choose(name: IconName): void {
    setOpen(false);
    onChange(name);
  }

  return (
    <>
      <SelectField
        label={t('common.icon')}
        value={t(`ui.icons.${value}`)}
        icon={value}
        tone={tone}
        grow={grow}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('common.icon')} onClose={() => setOpen(false)}>
          <Row wrap gap={0} role="radiogroup" aria-label={t('common.icon')}>
            {ICON_NAMES.map((name) => (
              <Touchable
                key={name}
                role="radio"
                aria-checked={name === value}
                label={t(`ui.icons.${name}`)}
                highlight
                onPress={() => choose(name)}
                style={styles.iconTarget}
              >
                {name === value ? (
                  <IconTile icon={name} tone={tone} size={TARGET} />
                ) : (
                  <Icon icon={name} tone="text" size={22} />
                )}
              </Touchable>
            ))}
          </Row>
        </Sheet>
      )}
    </>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  swatches: { marginHorizontal: -3 },
  swatchTarget: {
    width: '20%',
    height: TARGET,
    paddingHorizontal: 3,
    paddingVertical: 3,
    borderRadius: radius.control,
  },
  swatch: { ...centered, flex: 1, borderRadius: radius.small },
  dot: { width: 16, height: 16, borderRadius: radius.round },
  iconTarget: { ...centered, width: '16.6%', height: 52, borderRadius: radius.control },
});

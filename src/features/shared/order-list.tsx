import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Grip from 'lucide-react-native/icons/grip-vertical';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';
import type { RenderItemParams } from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useText } from '@/i18n';
import { haptic } from '@/platform/feedback/haptics';
import { Icon, type IconSource } from '@/ui/content/icon';
import { IconButton } from '@/ui/controls/button';
import { DraggableList } from '@/ui/layout/draggable-list';
import { ListRow } from '@/ui/layout/list-row';
import { useBodyPadding } from '@/ui/layout/screen';
import { showMenu } from '@/ui/overlays/overlays';
import { themedStyles } from '@/ui/theme/theme';
import { radius, space, TARGET, type Tone } from '@/ui/theme/tokens';

/** The pan must not claim a touch before the list has had its chance to scroll. */
const ACTIVATION_DISTANCE = 12;
const SETTLE = { damping: 40, stiffness: 600, mass: 0.4, overshootClamping: true };
// Without this a browser takes the finger for scrolling and cancels the drag.
const WEB_HANDLE = Platform.select({
  web: { touchAction: 'none', cursor: 'grab', userSelect: 'none' } as unknown as ViewStyle,
});

export interface OrderItem {
  key: string;
  title: string;
  subtitle?: string;
  icon?: IconSource;
  tone?: Tone;
}

interface OrderListProps<Item> {
  items: Item[];
  onChange: (items: Item[]) => void;
  removable?: boolean;
  header?: ReactElement;
  footer?: ReactElement;
}

/** The body of a `<Screen scroll={false}>`. Rows are dragged by their grip, or moved from their menu. */
export function OrderList<Item extends OrderItem>({
  items,
  onChange,
  removable,
  header,
  footer,
}: OrderListProps<Item>): ReactNode {
  const styles = useStyles();
  const { t } = useText();

  function openMenu(item: Item): void {
    const index = items.findIndex(({ key }) => key === item.key);
    const others = items.filter(({ key }) => key !== item.key);
    const moveTo = (place: number): void =>
      onChange([...others.slice(0, place), item, ...others.slice(place)]);
    showMenu({
      title: item.title,
      items: [
        index > 0 && {
          label: t('habits.order.up'),
          icon: ArrowUp,
          onPress: () => moveTo(index - 1),
        },
        index < others.length && {
          label: t('habits.order.down'),
          icon: ArrowDown,
          onPress: () => moveTo(index + 1),
        },
        removable && {
          label: t('habits.order.remove'),
          icon: Trash,
          destructive: true,
          onPress: () => onChange(others),
        },
      ],
    });
  }

  function renderItem({ item, drag, isActive }: RenderItemParams<Item>): ReactNode {
    const { title, subtitle, icon, tone } = item;
    const grip = (
      <View
        testID="grip"
        onStartShouldSetResponder={() => true}
        onResponderGrant={drag}
        style={[styles.grip, WEB_HANDLE]}
      >
        <Icon icon={Grip} />
      </View>
    );
    const menu = (
      <IconButton
        icon={Ellipsis}
        variant="ghost"
        label={t('habits.order.options', { name: title })}
        onPress={() => openMenu(item)}
      />
    );
    return (
      <View style={styles.cell}>
        <ListRow
          {...{ title, subtitle, icon, tone }}
          testID="order-row"
          leading={grip}
          trailing={menu}
          style={[styles.row, isActive && styles.lifted]}
        />
      </View>
    );
  }

  return (
    <GestureHandlerRootView style={styles.fill}>
      <DraggableList
        data={items}
        keyExtractor={({ key }) => key}
        renderItem={renderItem}
        onDragBegin={() => haptic('tap')}
        onDragEnd={({ data }) => onChange(data)}
        activationDistance={ACTIVATION_DISTANCE}
        animationConfig={SETTLE}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        containerStyle={styles.fill}
        contentContainerStyle={useBodyPadding()}
      />
    </GestureHandlerRootView>
  );
}

interface StoredOrderProps {
  stored: OrderItem[];
  header?: ReactElement;
  save: (keys: string[]) => Promise<{ ok: boolean }>;
}

/** An order that is saved with each move. */
export function StoredOrder({ stored, header, save }: StoredOrderProps): ReactNode {
  // Shown until the save is read back, or the dropped row would jump home for a moment.
  const [dropped, setDropped] = useState<{ over: OrderItem[]; items: OrderItem[] } | null>(null);

  async function drop(items: OrderItem[]): Promise<void> {
    setDropped({ over: stored, items });
    if (!(await save(items.map(({ key }) => key))).ok) {
      setDropped(null);
    }
  }

  return (
    <OrderList
      header={header}
      items={dropped?.over === stored ? dropped.items : stored}
      onChange={(items) => void drop(items)}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  cell: { paddingBottom: space.sm },
  row: { gap: 0, minHeight: 52, borderRadius: radius.control, backgroundColor: colors.card },
  lifted: { backgroundColor: colors.selected },
  grip: { width: TARGET, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
}));

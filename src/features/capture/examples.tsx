import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { useText } from '@/i18n';
import { Column } from '@/ui/content/stack';
import { ListRow } from '@/ui/layout/list-row';

const EXAMPLES = [
  { name: 'expense', icon: 'utensils', tone: 'money' },
  { name: 'task', icon: ListChecks, tone: 'tasks' },
  { name: 'workout', icon: 'dumbbell', tone: 'workouts' },
  { name: 'habit', icon: 'flame', tone: 'habits' },
  { name: 'income', icon: 'coins', tone: 'money' },
  { name: 'transfer', icon: ArrowLeftRight, tone: 'money' },
  { name: 'done', icon: CircleCheck, tone: 'tasks' },
  { name: 'several', icon: Sparkles, tone: 'xp' },
] as const;
const STARTERS = 3;

/** What can be said. Tapping an example adds it to the field, and saves nothing. */
export function Examples({
  all,
  onPick,
}: {
  all: boolean;
  onPick: (text: string) => void;
}): ReactNode {
  const { t } = useText();
  return (
    <Column gap={0}>
      {EXAMPLES.slice(0, all ? undefined : STARTERS).map(({ name, icon, tone }) => {
        const line = t(`capture.examples.${name}.line`);
        return (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={line}
            subtitle={t(`capture.examples.${name}.about`)}
            onPress={() => onPick(line)}
          />
        );
      })}
    </Column>
  );
}

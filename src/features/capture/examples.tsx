import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import CreditCard from 'lucide-react-native/icons/credit-card';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Repeat from 'lucide-react-native/icons/repeat';
import Scale from 'lucide-react-native/icons/scale';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import type { CaptureContext } from '@/domain/capture/entries';
import { parseLine } from '@/domain/capture/parse-line';
import type { LifeArea } from '@/domain/home-layout';
import { useText } from '@/i18n';
import { Column } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { ListRow } from '@/ui/layout/list-row';

import { useExamplePrices } from '../shared/use-example-prices';

const EXAMPLES = [
  { name: 'expense', icon: 'utensils', tone: 'money' },
  { name: 'task', icon: ListChecks, tone: 'tasks' },
  { name: 'workout', icon: 'dumbbell', tone: 'workouts' },
  { name: 'question', icon: CircleHelp, tone: 'xp' },
  { name: 'habit', icon: 'flame', tone: 'habits' },
  { name: 'newHabit', icon: 'flame', tone: 'habits' },
  { name: 'income', icon: 'coins', tone: 'money' },
  { name: 'transfer', icon: ArrowLeftRight, tone: 'money' },
  { name: 'repeat', icon: Repeat, tone: 'money' },
  { name: 'split', icon: Users, tone: 'money' },
  { name: 'lent', icon: HandCoins, tone: 'money' },
  { name: 'instalments', icon: CreditCard, tone: 'money' },
  { name: 'goal', icon: 'piggy-bank', tone: 'money' },
  { name: 'balance', icon: Scale, tone: 'money' },
  { name: 'weight', icon: Scale, tone: 'workouts' },
  { name: 'done', icon: CircleCheck, tone: 'tasks' },
  { name: 'several', icon: Sparkles, tone: 'xp' },
] as const;

type Example = (typeof EXAMPLES)[number];

/** They name no record, so showing them need not wait for the parser. */
const STARTERS: Record<LifeArea | 'home', Example['name'][]> = {
  home: ['expense', 'task', 'workout'],
  money: ['expense', 'income', 'repeat'],
  tasks: ['task'],
  habits: ['newHabit'],
  workouts: ['workout', 'weight'],
};

/** Whether Confirm would save it as it stands, with the records that this user has. */
function works(line: string, context: CaptureContext): boolean {
  const { entries, skipped, question } = parseLine(line, context);
  const isWhole = entries.every(
    (entry) => entry.kind !== 'transfer' || (entry.toAccountId && !entry.missingAccounts[0]),
  );
  return question !== null || (entries.length > 0 && skipped.length === 0 && isWhole);
}

interface ExamplesProps {
  all: boolean;
  area?: LifeArea;
  context: CaptureContext;
  onPick: (text: string) => void;
}

/** What can be said. Tapping an example adds it to the field, and saves nothing. */
export function Examples({ all, area, context, onPick }: ExamplesProps): ReactNode {
  const { t } = useText();
  const names = {
    ...useExamplePrices(),
    habit: context.habits[0]?.name ?? '',
    task: context.tasks[0]?.name ?? '',
    goal: context.goals?.[0]?.name ?? '',
    account: context.accounts[0]?.name ?? '',
  };
  const lineOf = ({ name }: Example): string => t(`capture.examples.${name}.line`, names);
  const shown = all
    ? EXAMPLES.filter((example) => works(lineOf(example), context))
    : EXAMPLES.filter(({ name }) => STARTERS[area ?? 'home'].includes(name));
  return (
    <Column gap={0}>
      {shown.map((example) => (
        <ListRow
          key={example.name}
          icon={example.icon}
          tone={example.tone}
          title={lineOf(example)}
          subtitle={t(`capture.examples.${example.name}.about`)}
          onPress={() => onPick(lineOf(example))}
        />
      ))}
      <Text variant="caption">{t('capture.examples.more')}</Text>
    </Column>
  );
}

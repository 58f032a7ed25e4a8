import Flag from 'lucide-react-native/icons/flag';
import Hash from 'lucide-react-native/icons/hash';
import Inbox from 'lucide-react-native/icons/inbox';

import type { Project } from '@/data/areas/tasks/projects';
import { PRIORITIES } from '@/domain/tasks/schedule';
import type { Translate } from '@/i18n';
import type { Option } from '@/ui/controls/segmented';
import type { Tone } from '@/ui/theme/tokens';

import { priorityTone } from './wording';

export function priorityOptions(t: Translate): (Option<number> & { tone: Tone })[] {
  return PRIORITIES.map((priority) => ({
    value: priority,
    label: t('tasks.priorityShort', { priority }),
    icon: Flag,
    tone: priorityTone(priority),
  }));
}

export function projectOptions(t: Translate, projects: Project[]): Option<string | null>[] {
  return [
    { value: null, label: t('tasks.views.inbox'), icon: Inbox, tone: 'muted' },
    ...projects.map(({ id, name, color }) => ({ value: id, label: name, icon: Hash, tone: color })),
  ];
}

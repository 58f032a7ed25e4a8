import Calendar from 'lucide-react-native/icons/calendar';
import RepeatIcon from 'lucide-react-native/icons/repeat';

import type { Scope } from '@/domain/tasks/reschedule';
import { currentText } from '@/i18n';
import { showMenu } from '@/ui/overlays/overlays';

/** "This one or all?" Closing the question does nothing. */
export function askScope(
  about: 'change' | 'delete' | 'deleteMany',
  then: (scope: Scope) => void,
): void {
  const { t } = currentText();
  showMenu({
    title: t(`tasks.scope.${about}`),
    items: (['one', 'all'] as const).map((scope) => ({
      label: t(`tasks.scope.${scope}`),
      icon: scope === 'one' ? Calendar : RepeatIcon,
      destructive: about !== 'change',
      onPress: () => then(scope),
    })),
  });
}

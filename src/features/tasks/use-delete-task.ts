import { deleteTask } from '@/data/areas/tasks/actions';
import { useText } from '@/i18n';

import { useAction } from '../shared/use-action';
import { askScope } from './ask-scope';

/** Deletes with Undo, and of a task that repeats first asks how much. */
export function useDeleteTask(onSaved?: () => void): (id: string, repeats: boolean) => void {
  const { t } = useText();
  const { run } = useAction(deleteTask, {
    message: (_, _id, scope) => t(scope === 'one' ? 'tasks.scope.deletedOne' : 'tasks.deleted'),
    undo: true,
    onSaved,
  });
  return (id, repeats) =>
    repeats ? askScope('delete', (scope) => void run(id, scope)) : void run(id, 'all');
}

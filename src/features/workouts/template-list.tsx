import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import {
  deleteTemplate,
  listTemplates,
  type TemplateSummary,
} from '@/data/areas/workouts/templates';
import { useAppContext, useLive } from '@/data/engine/live/live';
import { newEntry } from '@/domain/workouts/edits';
import { LIBRARY } from '@/domain/workouts/library';
import { STARTER_KEYS, type StarterKey, STARTERS } from '@/domain/workouts/starters';
import { useText } from '@/i18n';
import { Text } from '@/ui/content/text';
import { IconButton } from '@/ui/controls/button';
import { Card, SectionHeader } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import { showMenu } from '@/ui/overlays/overlays';

import { useAction } from '../shared/use-action';
import { useStart } from './use-start';

/** Saving one day of a ready-made split must not hide the others. */
const SETTLED_IN = 3;

/** The user's templates, and ready-made workouts until there are enough of their own. */
export function TemplateList(): ReactNode {
  const { t, language } = useText();
  const unit = useAppContext().settings.weightUnit;
  const templates = useLive(listTemplates);
  const start = useStart();
  const remove = useAction(deleteTemplate, { message: t('workouts.template.deleted'), undo: true });
  if (!templates) {
    return null;
  }

  const row = (name: string, exerciseNames: string[]) => ({
    icon: Play,
    title: name,
    label: t('workouts.template.start', { name }),
    subtitle: (
      <Text variant="caption" numberOfLines={1}>
        {exerciseNames.join(', ')}
      </Text>
    ),
  });

  function openMenu({ id, name }: TemplateSummary): void {
    showMenu({
      title: name,
      items: [
        {
          icon: 'pencil',
          label: t('common.edit'),
          onPress: () => router.push({ pathname: '/workout-template-form', params: { id } }),
        },
        {
          icon: Trash,
          label: t('common.delete'),
          destructive: true,
          onPress: () => void remove.run(id),
        },
      ],
    });
  }

  function starterRow(key: StarterKey): ReactNode {
    const name = t(`workouts.starters.${key}`);
    if (templates?.some((template) => template.name === name)) {
      return null;
    }
    const exercises = STARTERS[key].flatMap(
      (id) => LIBRARY.find((exercise) => exercise.id === id) ?? [],
    );
    const begin = (): void =>
      void start({
        plan: {
          name,
          entries: exercises.map((exercise) => newEntry(exercise, null, unit, randomUUID)),
        },
      });
    return (
      <ListRow
        key={key}
        {...row(
          name,
          exercises.map(({ names }) => names[language]),
        )}
        onPress={begin}
      />
    );
  }

  return (
    <>
      <SectionHeader
        title={t(templates.length > 0 ? 'workouts.template.title' : 'workouts.template.starters')}
      />
      <Card rows>
        {templates.map((template) => (
          <ListRow
            key={template.id}
            {...row(template.name, template.exerciseNames)}
            trailing={
              <IconButton
                icon={Ellipsis}
                variant="ghost"
                label={t('workouts.optionsFor', { name: template.name })}
                onPress={() => openMenu(template)}
              />
            }
            onPress={() => void start({ templateId: template.id })}
          />
        ))}
        {templates.length < SETTLED_IN && STARTER_KEYS.map(starterRow)}
        <ListRow
          icon={Plus}
          tone="gray"
          title={t('workouts.template.create')}
          onPress={() => router.push('/workout-template-form')}
        />
      </Card>
    </>
  );
}

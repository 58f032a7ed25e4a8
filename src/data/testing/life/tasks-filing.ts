import { tagsNamed } from '@/data/areas/tags/tags';
import { updateTask } from '@/data/areas/tasks/actions';
import {
  finishTasks,
  moveTasks,
  rescheduleTasks,
  skipOccurrence,
  tagTasks,
} from '@/data/areas/tasks/picked';
import { createSection, deleteSection } from '@/data/areas/tasks/sections';

import {
  childrenOf,
  goToNext,
  type ModelTask,
  postpone,
  type TasksModel,
  tick,
} from './tasks-model';
import { type Draw, isOpen, isParent, keyOf, step, taskStep } from './tasks-steps';

const isOwnTask = (task: ModelTask): boolean => isOpen(task) && isParent(task) && !task.of;

function selection({ tasks }: TasksModel, { pick }: Draw): ModelTask[] {
  return tasks.filter(isOwnTask).filter((_, at) => (at + pick) % 3 !== 0);
}

/** Sections, tags and durations, and what is done to several tasks at once. */
export const FILING_STEPS = [
  step('add a section', async ({ act }, model, { pick }) => {
    const projectId = model.projectIds[pick % model.projectIds.length];
    if (projectId) {
      const { id } = await act(createSection, { projectId, name: `Section ${model.named++}` });
      model.sections.push({ id, projectId });
    }
  }),
  step('delete a section', async ({ act }, { sections }, { isDated }) => {
    const section = isDated ? sections.shift() : undefined;
    await (section && act(deleteSection, section.id));
  }),
  step('move several', async ({ act }, model, draw) => {
    const { id: sectionId = null, projectId = null } =
      model.sections[draw.pick % model.sections.length] ?? {};
    const picked = selection(model, draw);
    await act(moveTasks, picked.map(keyOf), { projectId, sectionId });
    for (const task of picked) {
      childrenOf(model, task).forEach((child) => Object.assign(child, { projectId }));
      Object.assign(task, { projectId, sectionId });
    }
  }),
  step('tag several', async ({ act }, model, draw) => {
    const tagIds = await act(tagsNamed, [`Task tag ${model.named++}`]);
    const picked = selection(model, draw);
    await act(tagTasks, picked.map(keyOf), tagIds);
    picked.forEach((task) => (task.tagIds = [...(task.tagIds ?? []), ...tagIds]));
  }),
  step('date several', async ({ act }, model, draw) => {
    const picked = selection(model, draw);
    await act(rescheduleTasks, picked.map(keyOf), draw.day);
    for (const task of picked) {
      if (task.plannedDay && !(task.dueDay && task.dueDay < draw.day)) {
        task.plannedDay = draw.day;
      } else {
        postpone(task, draw.day);
      }
    }
  }),
  step('finish several twice', async ({ act, today }, model, draw) => {
    const picked = selection(model, draw);
    const keys = picked.map(keyOf);
    await act(finishTasks, keys);
    await act(finishTasks, keys);
    picked.forEach((task) => tick(model, task, today, keyOf(task)));
  }),
  taskStep(
    'skip',
    ({ rule }) => rule,
    async (task, { act, today }, model) => {
      await act(skipOccurrence, keyOf(task));
      goToNext(model, task, today);
    },
  ),
  taskStep('estimate', isOwnTask, async (task, { act }, _, { pick }) => {
    task.durationMin = pick * 5 || null;
    await act(updateTask, task.id, { durationMin: task.durationMin });
  }),
];

import fc from 'fast-check';
import { expect } from 'vitest';

import { createTask, deleteTask, moveOverdueToToday, planTask } from '@/data/areas/tasks/actions';
import { todayAgenda, upcomingAgenda } from '@/data/areas/tasks/agenda';
import type { Page } from '@/data/areas/tasks/entries';
import { createProject, deleteProject } from '@/data/areas/tasks/projects';
import { projectTasks } from '@/data/areas/tasks/queries';
import { saveTask, setOccurrenceDone } from '@/data/areas/tasks/save';

import type { Hands, LifePart } from './life';
import { FILING_STEPS } from './tasks-filing';
import {
  childrenOf,
  firstFitting,
  goToNext,
  type ModelTask,
  postpone,
  remove,
  repeatOf,
  setSlot,
  type TasksModel,
  tick,
  untick,
  type Words,
} from './tasks-model';
import { type Draw, isOpen, isParent, keyOf, RULES, step, taskStep } from './tasks-steps';

const ALL = 1000;

async function add(
  { act, today }: Hands,
  model: TasksModel,
  draw: Draw,
  parent?: ModelTask,
): Promise<void> {
  const dueDay = draw.isDated ? draw.day : null;
  const rule = draw.rule && !parent ? { name: draw.rule, start: dueDay ?? today } : null;
  const projectId = parent ? parent.projectId : (model.projectIds[draw.pick % 3] ?? null);
  const fields = { title: `Task ${model.named++}`, parentId: parent?.id ?? null, projectId };
  const { id } = await act(createTask, { ...fields, dueDay, repeat: rule && RULES[rule.name] });
  const slot = rule && firstFitting(rule.name, rule.start, rule.start);
  const blank = { note: null, priority: 4, plannedDay: null, completedOn: null, round: 0 };
  const extras = { sectionId: null, tagIds: null, durationMin: null };
  model.tasks.push({ ...fields, ...blank, ...extras, id, rule, slot, dueDay: slot ?? dueDay });
}

const ticking = taskStep('tick twice', isOpen, async (task, { act, today }, model) => {
  const { task: record } = await act(setOccurrenceDone, keyOf(task), true);
  await act(setOccurrenceDone, keyOf(task), true);
  tick(model, task, today, record.id);
});
const adding = step('add', add);

const STEPS = [
  adding,
  adding,
  ticking,
  ticking,
  ticking,
  taskStep('add a subtask', isParent, (task, hands, model, draw) => add(hands, model, draw, task)),
  taskStep(
    'untick',
    ({ completedOn }) => completedOn,
    async (task, { act }, model) => {
      await act(setOccurrenceDone, keyOf(task), false);
      untick(model, task);
    },
  ),
  taskStep('plan', isOpen, async (task, { act }, _, { day, isDated }) => {
    task.plannedDay = isDated ? day : null;
    await act(planTask, task.id, task.plannedDay);
  }),
  step('move to today', async ({ act, today }, { tasks }) => {
    await act(moveOverdueToToday);
    for (const task of tasks.filter((one) => isOpen(one) && (one.dueDay ?? today) < today)) {
      postpone(task, today);
    }
  }),
  taskStep('save untouched', Boolean, async ({ id }, { act }, _, { scope }) => {
    await act(saveTask, { id, fields: {}, newSubtasks: [], scope });
  }),
  taskStep('reword', Boolean, async (task, { act }, model, { field, scope, isDated: unticks }) => {
    const value = field === 'priority' ? (task.priority % 4) + 1 : `Words ${model.named++}`;
    const fields: Partial<Words> = { [field]: value };
    await act(saveTask, { id: task.id, fields, newSubtasks: [], scope });
    const series = scope === 'all' && repeatOf(model, task);
    Object.assign(task, fields);
    Object.assign(series || (task.of?.edits ?? {}), fields);
    if (series) {
      delete task.of?.edits[field];
    }
    if (task.completedOn && unticks) {
      await act(setOccurrenceDone, keyOf(task), false);
      untick(model, task);
    }
  }),
  taskStep(
    'redate',
    ({ rule }) => rule,
    async (task, { act }, model, { day, scope }) => {
      await act(saveTask, { id: task.id, fields: { dueDay: day }, newSubtasks: [], scope });
      const name = task.rule?.name ?? 'daily';
      if (scope === 'all' && day !== task.dueDay && name !== 'fridays' && name !== 'paydays') {
        task.rule = { name, start: day };
        setSlot(model, task, day);
      }
      task.dueDay = day;
    },
  ),
  taskStep('delete', Boolean, async (task, { act, today }, model, { scope }) => {
    await act(deleteTask, task.id, scope);
    const series = repeatOf(model, task);
    if (scope === 'one' && series === task) {
      goToNext(model, task, today);
      return;
    }
    remove(model, task);
    remove(model, (scope === 'all' && series) || task);
  }),
  step('add a project', async ({ act }, model) => {
    model.projectIds.push((await act(createProject, { name: `Project ${model.named++}` })).id);
  }),
  step('delete a project', async ({ act }, model) => {
    const id = model.projectIds.shift();
    model.sections = model.sections.filter(({ projectId }) => projectId !== id);
    await (id && act(deleteProject, id));
  }),
  taskStep(
    'file',
    (task) => isParent(task) && !task.of,
    async (task, { act }, model, { pick }) => {
      const projectId = model.projectIds[pick % 3] ?? null;
      await act(saveTask, { id: task.id, fields: { projectId }, newSubtasks: [] });
      task.sectionId = projectId === task.projectId ? task.sectionId : null;
      for (const moved of [task, ...childrenOf(model, task)]) {
        moved.projectId = projectId;
      }
    },
  ),
];

function factsOf(tasks: Omit<ModelTask, 'rule' | 'slot'>[]): Record<string, unknown[]> {
  return Object.fromEntries(
    tasks.map(
      ({
        id,
        title,
        note,
        priority,
        parentId,
        dueDay,
        plannedDay,
        completedOn,
        tagIds,
        durationMin,
      }) => [
        id,
        [title, note, priority, parentId, dueDay, plannedDay, completedOn, tagIds, durationMin],
      ],
    ),
  );
}

function openIds({ entries }: Page): string[] {
  return entries
    .flatMap(({ kind, id, completedOn }) => (kind === 'task' && !completedOn ? id : []))
    .sort();
}

export const TASKS_LIFE: LifePart<TasksModel> = {
  start: async () => ({ tasks: [], projectIds: [], sections: [], named: 0 }),
  steps: fc.oneof(...STEPS, ...FILING_STEPS),
  async expectFigures(read, { tasks, projectIds, sections }, today) {
    expect(factsOf(await read((db) => db.rows('tasks')))).toEqual(factsOf(tasks));
    const idsOf = (keep: (task: ModelTask) => unknown): string[] =>
      tasks.flatMap((task) => (isOpen(task) && keep(task) ? task.id : [])).sort();
    const isHere = ({ dueDay, plannedDay }: ModelTask): boolean =>
      [dueDay, plannedDay].some((day) => day && day <= today);
    expect(openIds(await read(todayAgenda, ALL))).toEqual(idsOf(isHere));
    expect(openIds(await read(upcomingAgenda, ALL))).toEqual(
      idsOf((task) => (task.dueDay ?? task.plannedDay) && !isHere(task)),
    );
    const standsAlone = ({ parentId }: ModelTask): boolean =>
      !tasks.some((parent) => parent.id === parentId && isOpen(parent));
    for (const id of [null, ...projectIds]) {
      const isIn = ({ projectId }: ModelTask): boolean =>
        (projectIds.find((living) => living === projectId) ?? null) === id;
      const page = await read(projectTasks, id, ALL);
      expect(openIds(page)).toEqual(idsOf((task) => isIn(task) && standsAlone(task)));
      const own = sections.filter(({ projectId }) => projectId === id);
      expect(page.sections).toMatchObject(own);
      for (const section of own) {
        const entries = page.entries.filter(({ sectionId }) => sectionId === section.id);
        expect(openIds({ ...page, entries })).toEqual(
          idsOf((task) => isIn(task) && task.sectionId === section.id),
        );
      }
    }
  },
};

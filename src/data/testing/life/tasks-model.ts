import { addDays, type Day, dayParts, daysBetween, weekdayOf } from '@/domain/calendar/days';

const isMonthEnd = (day: Day): boolean => dayParts(addDays(day, 1)).dayOfMonth === 1;
const dateOf = (day: Day): number => dayParts(day).dayOfMonth;

/** Whether each rule, started on `start`, falls on a day. */
const FALLS_ON = {
  daily: () => true,
  weekly: (day: Day, start: Day) => weekdayOf(day) === weekdayOf(start),
  fridays: (day: Day) => weekdayOf(day) === 5,
  monthly: (day: Day, start: Day) =>
    dateOf(day) === dateOf(start) || (isMonthEnd(day) && dateOf(day) < dateOf(start)),
  paydays: (day: Day) => dateOf(day) === 15 || isMonthEnd(day),
};

export type RuleName = keyof typeof FALLS_ON;

export interface Words {
  title: string;
  note: string | null;
  priority: number;
}

export interface ModelTask extends Words {
  id: string;
  parentId: string | null;
  projectId: string | null;
  sectionId: string | null;
  tagIds: string[] | null;
  durationMin: number | null;
  dueDay: Day | null;
  plannedDay: Day | null;
  completedOn: Day | null;
  rule: { name: RuleName; start: Day } | null;
  /** The rule's day that this occurrence stands for. */
  slot: Day | null;
  round: number;
  /** For an occurrence that was finished: its repeating task, and the subtasks then ticked. */
  of?: { id: string; ticked: string[]; edits: Partial<Words> };
  /** It was finished by finishing its parent. */
  withParent?: boolean;
}

export interface TasksModel {
  tasks: ModelTask[];
  projectIds: string[];
  sections: { id: string; projectId: string }[];
  /** Makes each name unique. */
  named: number;
}

export function firstFitting(name: RuleName, start: Day, from: Day): Day {
  let day = from < start ? start : from;
  while (!FALLS_ON[name](day, start)) {
    day = addDays(day, 1);
  }
  return day;
}

export function childrenOf({ tasks }: TasksModel, { id }: ModelTask): ModelTask[] {
  return tasks.filter(({ parentId }) => parentId === id);
}

export function repeatOf({ tasks }: TasksModel, task: ModelTask): ModelTask | undefined {
  const id = task.completedOn ? task.of?.id : task.id;
  return tasks.find((other) => other.id === id && other.rule);
}

export function setSlot(model: TasksModel, task: ModelTask, slot: Day): void {
  const days = daysBetween(task.slot ?? slot, slot);
  for (const child of childrenOf(model, task)) {
    child.dueDay &&= addDays(child.dueDay, days);
    child.plannedDay &&= addDays(child.plannedDay, days);
  }
  Object.assign(task, { slot, dueDay: slot });
}

export function goToNext(model: TasksModel, task: ModelTask, today: Day): void {
  const { name, start } = task.rule as NonNullable<ModelTask['rule']>;
  const isChore = name !== 'monthly' && name !== 'paydays';
  const coversToday = isChore && [task.dueDay, task.plannedDay].includes(today);
  const after = addDays(task.slot ?? today, 1);
  const earliest = isChore ? [after, addDays(today, coversToday ? 1 : 0)].sort()[1] : after;
  setSlot(model, task, firstFitting(name, start, earliest ?? today));
  Object.assign(task, { plannedDay: null, round: task.round + 1 });
  for (const child of childrenOf(model, task)) {
    child.completedOn = null;
  }
}

export function tick(model: TasksModel, task: ModelTask, today: Day, recordId: string): void {
  const children = childrenOf(model, task);
  if (task.rule) {
    const ticked = children.filter(({ completedOn }) => completedOn).map(({ id }) => id);
    const of = { id: task.id, ticked, edits: {} };
    model.tasks.push({ ...task, id: recordId, rule: null, completedOn: today, of });
    goToNext(model, task, today);
    return;
  }
  for (const child of children) {
    child.withParent = !child.completedOn;
    child.completedOn ??= today;
  }
  Object.assign(task, { completedOn: today, withParent: false });
}

export function untick(model: TasksModel, task: ModelTask): void {
  const series = repeatOf(model, task);
  for (const child of childrenOf(model, task).filter(({ withParent }) => withParent)) {
    child.completedOn = null;
  }
  if (series?.round !== task.round + 1) {
    Object.assign(task, { completedOn: null, withParent: false });
    return;
  }
  setSlot(model, series, task.slot as Day);
  const { dueDay, plannedDay, round, of } = task;
  Object.assign(series, { dueDay, plannedDay, round, ...of?.edits });
  for (const other of model.tasks) {
    if (of?.ticked.includes(other.id)) {
      other.completedOn = task.completedOn;
    } else if (other.parentId === task.id) {
      Object.assign(other, { parentId: series.id, projectId: series.projectId });
    }
  }
  remove(model, task);
}

export function remove(model: TasksModel, { id }: ModelTask): void {
  model.tasks = model.tasks.filter((task) => task.id !== id && task.parentId !== id);
}

export function postpone(task: ModelTask, day: Day): void {
  task.dueDay = day;
  task.plannedDay = task.plannedDay && task.plannedDay >= day ? task.plannedDay : null;
}

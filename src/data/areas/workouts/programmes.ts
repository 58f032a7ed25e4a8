import type { Row, Values } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import { refuseField } from '@/domain/refusal';
import { stepIn, USUAL_STEP } from '@/domain/workouts/progression';
import type { WeightUnit } from '@/domain/workouts/units';

export type Programme = Row<'programmes'>;
export type ProgrammeInput = Omit<Values<'programmes'>, 'followedAt' | 'stepUnit'>;

function usualProgramme(unit: WeightUnit): ProgrammeInput {
  return {
    name: '',
    schedule: 'rotation',
    days: [],
    weekdays: [],
    progression: 'linear',
    extraReps: 4,
    step: USUAL_STEP[unit],
    deloadAfter: 3,
    deloadPercent: 10,
  };
}

/** What a form opens with: the programme in the user's unit, or with no id a new one. */
export async function programmeInput(
  db: Reader,
  id: string | null,
): Promise<ProgrammeInput | null> {
  const unit = db.settings.weightUnit;
  if (!id) {
    return usualProgramme(unit);
  }
  const [stored, templates] = await Promise.all([
    db.find('programmes', id),
    db.rows('workout_templates'),
  ]);
  return (
    stored && {
      ...stored,
      step: stepIn(stored.step, stored.stepUnit, unit),
      days: stored.days.filter(({ templateId }) => templates.some((one) => one.id === templateId)),
    }
  );
}

/** Where two devices each began one, it is the later. */
export async function followedProgramme(db: Reader): Promise<Programme | null> {
  const [programme] = await db.rows('programmes', {
    where: 'followed_at is not null',
    orderBy: 'followed_at desc, id',
    limit: 1,
  });
  return programme ?? null;
}

export async function listProgrammes(
  db: Reader,
): Promise<{ programmes: Programme[]; followedId: string | null }> {
  const [programmes, followed] = await Promise.all([
    db.rows('programmes', { orderBy: 'created_at, id' }),
    followedProgramme(db),
  ]);
  return { programmes, followedId: followed?.id ?? null };
}

/** Follows this programme in the place of any other, or with null none. */
export async function followProgramme(change: Change, id: string | null): Promise<void> {
  for (const other of await change.rows('programmes', { where: 'followed_at is not null' })) {
    change.patch('programmes', other, { followedAt: null });
  }
  if (id) {
    await change.update('programmes', id, { followedAt: change.now });
  }
}

function requireDays({ schedule, days }: Programme): void {
  if (days.length === 0) {
    refuseField('days', { code: 'noProgrammeDays' });
  }
  if (new Set(days.map(({ templateId }) => templateId)).size < days.length) {
    refuseField('days', { code: 'invalid' });
  }
  if (schedule === 'weekdays' && days.some(({ weekdays }) => weekdays.length === 0)) {
    refuseField('days', { code: 'noProgrammeWeekday' });
  }
}

/** Makes a programme and follows it. Returns its id. */
export async function createProgramme(
  change: Change,
  input: Partial<ProgrammeInput>,
  id = change.newId(),
): Promise<string> {
  const stepUnit = change.settings.weightUnit;
  const values = { ...usualProgramme(stepUnit), ...input, stepUnit };
  requireDays(await change.put('programmes', id, values));
  await followProgramme(change, id);
  return id;
}

/** Changes only what is given, so that what another device changed meanwhile stands. */
export async function editProgramme(
  change: Change,
  id: string,
  patch: Partial<ProgrammeInput>,
): Promise<void> {
  const stepUnit = patch.step === undefined ? undefined : change.settings.weightUnit;
  requireDays(await change.update('programmes', id, { ...patch, stepUnit }));
}

/** Gives one lift a step of its own, in the user's unit. */
export async function setLiftStep(
  change: Change,
  programmeId: string,
  exerciseId: string,
  step: number,
): Promise<void> {
  await change.get('programmes', programmeId);
  const values = { programmeId, exerciseId, step, stepUnit: change.settings.weightUnit };
  await change.put('programme_steps', `${programmeId}.${exerciseId}`, values);
}

/** Its templates and its workouts stay. */
export async function deleteProgramme(change: Change, id: string): Promise<void> {
  if ((await followedProgramme(change))?.id === id) {
    await followProgramme(change, null);
  }
  await change.remove('programmes', id);
  const steps = await change.rows('programme_steps', { where: 'programme_id = ?', args: [id] });
  steps.forEach((step) => change.discard('programme_steps', step));
}

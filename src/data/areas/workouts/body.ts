import type { Row } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import type { Day } from '@/domain/calendar/days';
import { refuseField, refuseFutureDay } from '@/domain/refusal';
import {
  BODY_RANGES,
  type BodyKind,
  bodyUnitFor,
  type Reading,
  shownReading,
} from '@/domain/workouts/body';
import type { WeightUnit } from '@/domain/workouts/units';

export interface MeasurementInput {
  /** Body weight, unless told otherwise. */
  kind?: BodyKind;
  value: number;
  /** The user's, unless another was said. It also chooses between centimetres and inches. */
  unit?: WeightUnit;
  day?: Day;
}

/** A day has one reading of a kind, so that saying it twice, or on two devices, counts once. */
export function measurementId(kind: BodyKind, day: Day): string {
  return `${kind}.${day}`;
}

/** Records a reading in the place of any that its day had, and returns its id. It earns no XP. */
export async function logMeasurement(change: Change, input: MeasurementInput): Promise<string> {
  const { kind = 'weight', value, day = change.today } = input;
  const unit = bodyUnitFor(kind, input.unit ?? change.settings.weightUnit);
  const range = BODY_RANGES[unit];
  refuseFutureDay(day, change.today);
  if (!(value >= range.min && value <= range.max)) {
    refuseField('value', { code: 'outOfRange', params: range });
  }
  const id = measurementId(kind, day);
  await change.put('body_measurements', id, { kind, day, value, unit });
  return id;
}

/** A reading that only moves to another day keeps the unit that it was taken in. */
export async function editMeasurement(
  change: Change,
  id: string,
  { value, day }: { value?: number; day?: Day },
): Promise<void> {
  const stored = await change.get('body_measurements', id);
  const storedUnit = stored.unit === 'lb' || stored.unit === 'in' ? 'lb' : 'kg';
  const savedId = await logMeasurement(change, {
    kind: stored.kind,
    day: day ?? stored.day,
    ...(value === undefined ? { value: stored.value, unit: storedUnit } : { value }),
  });
  if (savedId !== id) {
    change.discard('body_measurements', stored);
  }
}

export async function deleteMeasurement(change: Change, id: string): Promise<void> {
  await change.remove('body_measurements', id);
}

type Stored = Pick<Row<'body_measurements'>, 'day' | 'value' | 'unit'>;

/** The latest readings of a kind in the user's units, oldest first. */
export async function readingsOf(db: Reader, kind: BodyKind, limit = -1): Promise<Reading[]> {
  const rows = await db.many<Stored>(
    ['day', 'value', 'unit'],
    'select * from body_measurements where deleted_at is null and kind = ? order by day desc limit ?',
    [kind, limit],
  );
  return rows.reverse().map(({ day, value, unit }) => ({
    day,
    value: shownReading(value, unit, db.settings.weightUnit),
  }));
}

import type { Derived } from '@/data/engine/schema/table';

const KEY = 'exercise_id, day, began_at, set_id';
const NUMBERS = ['weight', 'weight_unit', 'reps', 'seconds', 'distance', 'distance_unit'];
export const SET_NUMBERS = NUMBERS.join(', ');
const VALUES = `kind, ${SET_NUMBERS}`;

/** Rows leave under their old values before a write, and return under the new ones after it. */
function triggers(table: string, column: string, watched: string): string {
  const remove = `begin delete from set_log where (${KEY}) in
    (select ${KEY} from set_log__source where ${column} = old.id); end;`;
  const add = `begin insert into set_log select * from set_log__source where ${column} = new.id; end;`;
  return `
    create trigger set_log__${table}_inserted after insert on ${table} ${add}
    create trigger set_log__${table}_updating before update of ${watched}, deleted_at on ${table} ${remove}
    create trigger set_log__${table}_updated after update of ${watched}, deleted_at on ${table} ${add}
    create trigger set_log__${table}_deleting before delete on ${table} ${remove}`;
}

function packed(row: string): string {
  return `json_array(${NUMBERS.map((name) => `${row}.${name}`).join(', ')})`;
}

/** Selects each of a first set's `numbers` under its name. */
export const UNPACKED_NUMBERS = NUMBERS.map((name, at) => `numbers ->> ${at} as ${name}`).join();

/**
 * Each different working set of an exercise, where it was first done. Years of training repeat few,
 * so the records at any point in time come from a short list.
 */
const FIRSTS = `
  create table set_log__firsts (
    exercise_id text, numbers text, day text, began_at integer, set_id text,
    primary key (exercise_id, numbers)
  ) without rowid;
  create trigger set_log__first_added after insert on set_log when new.kind != 'warmup' begin
    insert into set_log__firsts values (new.exercise_id, ${packed('new')}, new.day, new.began_at, new.set_id)
    on conflict do update set day = new.day, began_at = new.began_at, set_id = new.set_id
    where (new.day, new.began_at) < (day, began_at);
  end;
  create trigger set_log__first_removed after delete on set_log when old.set_id =
    (select set_id from set_log__firsts where exercise_id = old.exercise_id and numbers = ${packed('old')})
  begin
    delete from set_log__firsts where exercise_id = old.exercise_id and numbers = ${packed('old')};
    insert into set_log__firsts
      select exercise_id, ${packed('old')}, day, began_at, set_id from set_log
      where exercise_id = old.exercise_id and day >= old.day and kind != 'warmup'
        and weight is old.weight and ${packed('set_log')} = ${packed('old')}
      order by day, began_at limit 1;
  end;`;

/** The performed sets of finished workouts, stored by exercise and day, so that a history is one range. */
export const SET_LOG: Derived = {
  name: 'set_log',
  sql: `
    create table set_log (
      exercise_id text, day text, began_at integer, set_id text, workout_id text, entry_id text,
      ${VALUES}, primary key (${KEY})
    ) without rowid;
    create view set_log__source as
      select e.exercise_id, w.day, coalesce(w.started_at, w.created_at) as began_at, s.id as set_id,
        w.id as workout_id, e.id as entry_id, ${VALUES}
      from workout_sets s
      join workout_entries e on e.id = s.entry_id
      join workouts w on w.id = e.workout_id
      where s.done and +w.status = 'finished' and (reps is not null or seconds > 0 or distance > 0)
        and coalesce(s.deleted_at, e.deleted_at, w.deleted_at) is null;
    ${FIRSTS}
    insert into set_log select * from set_log__source;
    ${triggers('workouts', 'workout_id', 'day, status, started_at, created_at')}
    ${triggers('workout_entries', 'entry_id', 'workout_id, exercise_id')}
    ${triggers('workout_sets', 'set_id', `entry_id, done, ${VALUES}`)}`,
};

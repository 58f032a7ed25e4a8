import { refuseField } from './refusal';
import { fold } from './text';

/** Two names that differ only in case or accents could not be told apart when spoken or searched. */
export function requireUniqueName(others: { name: string }[], name: string): void {
  const wanted = fold(name.trim());
  if (others.some((other) => fold(other.name) === wanted)) {
    refuseField('name', { code: 'nameTaken' });
  }
}

/** How many of these have a name that an earlier one has. */
export function countNamesakes(records: { name: string }[], keyOf = fold): number {
  return records.length - new Set(records.map(({ name }) => keyOf(name))).size;
}

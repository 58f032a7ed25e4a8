import { router } from 'expo-router';

export function openHabit(id: string): void {
  router.push({ pathname: '/habit', params: { id } });
}

export function openHabitForm(id?: string): void {
  router.push({ pathname: '/habit-form', params: id ? { id } : {} });
}

export function openRoutine(id: string): void {
  router.push({ pathname: '/routine', params: { id } });
}

export function openRoutineForm(params: { id?: string; starter?: string } = {}): void {
  router.push({ pathname: '/routine-form', params });
}

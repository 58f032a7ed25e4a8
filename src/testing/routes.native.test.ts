import { readdirSync } from 'node:fs';

import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { THREE_MONTHS } from '@/data/areas/sample/life';

import { renderApp } from './render-app';

const PATHS = readdirSync('src/app', { recursive: true, encoding: 'utf8' })
  .filter(
    (file) => file.endsWith('.tsx') && !/(^|\/)(_layout|\+native-intent|\+html)|\.web\./.test(file),
  )
  .map((file) => `/${file}`.replace(/\.tsx$/, '').replace(/\/\(.+?\)|\/index$/g, '') || '/')
  .map((path) => path.replace('+not-found', 'unknown'));

// A link may outlive its record.
const GONE = ['/task-form', '/transaction-form', '/project'].map((path) => `${path}?id=unknown`);

test('every route renders without an error', async () => {
  const errors = jest.spyOn(console, 'error');
  await renderApp('/', {
    plan: 'pro',
    life: { ...THREE_MONTHS, days: 14, transactions: 20, tasks: 8, workouts: 3 },
  });
  await screen.findAllByRole('heading');
  for (const path of [...PATHS, ...GONE]) {
    await act(async () => router.push(path));
    await act(() => jest.advanceTimersByTimeAsync(500));
    expect([path, screen.queryAllByText(/\S/).length > 0]).toEqual([path, true]);
    const thrown = errors.mock.calls.filter(([first]) => !String(first).includes('act('));
    expect([path, thrown]).toEqual([path, []]);
    await act(async () => router.dismissTo('/'));
  }
});

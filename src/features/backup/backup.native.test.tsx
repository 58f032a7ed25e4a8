import { act, fireEvent, screen } from '@testing-library/react-native';
import { Directory } from 'expo-file-system';
import { Platform } from 'react-native';

import { createTask, deleteTask } from '@/data/areas/tasks/actions';
import { openZip } from '@/data/testing/records';
import { listCopies, removeCopies } from '@/platform/database/copies';
import { renderApp } from '@/testing/render-app';

import { useSession } from '../shared/session';

const titles = async () =>
  (await useSession.getState().store.read((db) => db.rows('tasks'))).map(({ title }) => title);

afterEach(() => removeCopies());

test('a deleted task comes back from Recently deleted', async () => {
  await renderApp('/recently-deleted', {
    fill: async (app) => app.act(deleteTask, (await app.act(createTask, { title: 'Call' })).id),
  });
  fireEvent.press(await screen.findByLabelText('Restore Call'));
  await screen.findAllByText('Restored');
  await act(() => jest.advanceTimersByTimeAsync(500));
  expect(await titles()).toEqual(['Call']);
});

test("going back to the day's copy keeps the plan, and a copy of what was there", async () => {
  const app = await renderApp('/copies', { fill: (app) => app.act(createTask, { title: 'Kept' }) });
  const copy = await screen.findByText('Daily copy');
  await app.act(createTask, { title: 'Later' });
  await app.setPlan('pro');
  await app.store.close();
  fireEvent.press(copy);
  fireEvent.press(await screen.findByText('Go back'));
  await act(() => jest.advanceTimersByTimeAsync(2000));
  expect(await titles()).toEqual(['Kept']);
  expect(useSession.getState().store.context.plan).toBe('pro');
  expect(await listCopies()).toMatchObject([{ reason: 'goingBack' }, { reason: 'daily' }]);
});

test('only Android offers a folder, which then gets an export that restores', async () => {
  const folder = new Directory('file:///mock/document/Backups');
  folder.create();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder);
  await renderApp('/copies', { fill: (app) => app.act(createTask, { title: 'Call' }) });
  await screen.findByText('Daily copy');
  const offer = screen.queryByText('Also save to a folder');
  expect(offer !== null).toBe(Platform.OS === 'android');
  if (offer) {
    fireEvent.press(offer);
    await screen.findByText(/^Last saved/);
    const [file] = folder.list();
    expect(openZip(await file.bytes()).manifest.files).toContainEqual(
      expect.objectContaining({ table: 'tasks', rows: 1 }),
    );
  }
});

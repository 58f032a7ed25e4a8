import { act, fireEvent, screen } from '@testing-library/react-native';
import { Directory } from 'expo-file-system';
import { router } from 'expo-router';
import { Platform } from 'react-native';

import { createTask, deleteTask } from '@/data/areas/tasks/actions';
import { openZip } from '@/data/testing/records';
import { renderApp } from '@/testing/render-app';

import { useSession } from '../shared/session';

const titles = async () =>
  (await useSession.getState().store.read((db) => db.rows('tasks'))).map(({ title }) => title);

const settle = () => act(() => jest.advanceTimersByTimeAsync(2000));

test('a deletion is restored, a copy is gone back to, and Android saves to a folder', async () => {
  const folder = new Directory('file:///mock/document/Backups');
  folder.create();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder);
  const app = await renderApp('/copies', {
    async fill({ act: run }) {
      await run(createTask, { title: 'Kept' });
      await run(deleteTask, (await run(createTask, { title: 'Call' })).id);
    },
  });
  await screen.findByText('Daily copy');
  await app.setPlan('pro');
  await app.store.close();

  await act(async () => router.push('/recently-deleted'));
  fireEvent.press(await screen.findByLabelText('Restore Call'));
  await settle();
  expect(await titles()).toEqual(['Kept', 'Call']);

  await act(async () => router.back());
  fireEvent.press(await screen.findByText('Daily copy'));
  fireEvent.press(await screen.findByText('Go back'));
  await settle();
  expect(await titles()).toEqual(['Kept']);
  expect(useSession.getState().store.context.plan).toBe('pro');

  await act(async () => router.push('/copies'));
  await screen.findByText('Before going back');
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

import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '@/testing/render-app';

test('choosing a language in the sheet saves it and translates the screen', async () => {
  const app = await renderApp('/settings');
  fireEvent.press(await screen.findByText('Language'));
  fireEvent.press(await screen.findByRole('radio', { name: 'Español' }));

  expect(await screen.findByText('Ajustes')).toBeOnTheScreen();
  expect((await app.read((db) => db.get('settings', 'language'))).value).toBe('es');
});

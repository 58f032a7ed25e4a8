import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '@/testing/render-app';

jest.mock('@/platform/files/pick-file', () => ({
  pickFile: async () => ({
    kind: 'picked',
    name: 'Banco.csv',
    bytes: Uint8Array.from('Fecha;Concepto;Importe\n14/12/2026;Nómina del señor;-12,50', (letter) =>
      letter.charCodeAt(0),
    ),
  }),
}));

test('a statement in a Windows code page is previewed and imported', async () => {
  const app = await renderApp('/import');
  fireEvent.press(await screen.findByText('Choose a file'));
  fireEvent.press(await screen.findByText('Import 1 transaction'));

  expect(await screen.findByText('Past imports')).toBeOnTheScreen();
  expect(await app.read((db) => db.rows('transactions'))).toMatchObject([
    { amount: 1250, note: 'Nómina del señor' },
  ]);
});

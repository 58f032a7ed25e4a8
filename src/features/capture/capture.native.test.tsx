import { fireEvent, screen } from '@testing-library/react-native';
import { ExpoSpeechRecognitionModule as speech } from 'expo-speech-recognition';

import { updateSettings } from '@/data/areas/settings/actions';
import { plugMicrophone } from '@/testing/fake-speech';
import { renderApp } from '@/testing/render-app';

test('Spanish is dictated on English screens, and saved with the typed line', async () => {
  const microphone = plugMicrophone();
  const app = await renderApp('/capture', {
    fill: ({ act }) => act(updateSettings, { speechLanguage: 'es' }),
  });
  fireEvent.changeText(await screen.findByPlaceholderText('Spent 20 on lunch'), 'coffee 3');
  fireEvent.press(screen.getAllByLabelText('Speak an entry').at(-1)!);
  await microphone.say('gasté doce en taxi');
  expect(jest.mocked(speech.start).mock.lastCall?.[0].lang).toMatch(/^es-/);
  fireEvent.press(await screen.findByText('Confirm'));
  await screen.findByText('Undo');
  expect(await app.read((db) => db.rows('transactions'))).toMatchObject([
    { amount: 300 },
    { amount: 1200, source: 'voice' },
  ]);
});

test('an example is added to typed text, and replaces only another example', async () => {
  await renderApp('/capture');
  fireEvent.changeText(await screen.findByPlaceholderText('Spent 20 on lunch'), 'taxi 12');
  for (const example of ['New habit: read', 'Earned 300 freelancing']) {
    fireEvent.press(screen.getByLabelText('What can I say?'));
    fireEvent.press(screen.getByText(example));
    expect(screen.getByDisplayValue(`taxi 12, ${example}`)).toBeTruthy();
  }
});

import { fireEvent, render, screen } from '@testing-library/react-native';

import { AppText } from '../../../src/components/AppText.js';
import { ErrorBoundary } from '../../../src/screens/startup/ErrorBoundary.js';
import { createFakeDatabases } from '../../fakes/databases.js';
import { pressButton, renderApp } from '../../support/renderApp.js';

test('starts on retry after a failure', async () => {
  const databases = createFakeDatabases();
  jest.spyOn(databases, 'openUserConnection').mockRejectedValueOnce(new Error('disk is full'));
  await renderApp({ databases });

  await pressButton('Try again');

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});

test('hides the splash screen to show a failure', async () => {
  const { splashScreen } = await renderApp({
    fonts: { loadFonts: () => Promise.reject(new Error('no font')) },
  });

  expect(splashScreen.hide).toHaveBeenCalled();
});

test('asks for an update when the data is from a newer version', async () => {
  const databases = createFakeDatabases();
  await databases.userConnection.execAsync('PRAGMA user_version = 99');

  await renderApp({ databases });

  expect(await screen.findByText(/saved by a newer version of Runestead/)).toBeOnTheScreen();
});

test('recovers from a render error on retry', () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const getMessage = jest.fn(() => {
    throw new Error('render failure');
  });
  const Message = () => <AppText>{getMessage()}</AppText>;
  render(
    <ErrorBoundary>
      <Message />
    </ErrorBoundary>,
  );
  getMessage.mockImplementation(() => 'Recovered');

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
  consoleError.mockRestore();
});

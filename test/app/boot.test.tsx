import { native, sandbox } from '../standIns/nativeModules';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import fs from 'node:fs';
import { AppRegistry } from 'react-native';

test('index.js boots the app on the device adapters', async () => {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index');
  const [[name, provideRoot]] = register.mock.calls;
  expect(fs.readFileSync('ios/Plywave/SceneDelegate.swift', 'utf8')).toContain(
    `withModuleName: "${name}"`,
  );

  const Root = provideRoot();
  render(<Root />);
  await screen.findByText('No packs yet', {}, { timeout: 60_000 });
  act(() => native.NativeCloud.onReport.emit({ account: null }));
  expect(screen.getByText('Sync off')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Add starter pack' }));
  await waitFor(() =>
    expect(fs.readdirSync(`${sandbox}/Library/Application Support/Records`)).toHaveLength(13),
  );
});

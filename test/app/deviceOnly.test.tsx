import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '../../src/App';
import { folderOutlets } from '../standIns/folderOutlets';
import { launchWithGlass, syncAll } from '../support/install';
import { settle } from '../support/settle';

// What only a device brings about, and so cannot be tested in the browser.

jest.useFakeTimers();

const happen = event => act(async () => (event(), settle()));
const press = name => happen(() => fireEvent.press(screen.getByRole('button', { name })));

async function show(adjust = services => services) {
  const install = await launchWithGlass();
  await syncAll(install);
  install.app.close();
  render(<App services={adjust(install.services())} />);
  await happen(() => {});
  return install;
}

async function showEditor(adjust) {
  const install = await show(adjust);
  await press(/^Pads/);
  await press(/^Glass/);
  return install;
}

test('silent mode shows its hint while playing, and the background stops the sound', async () => {
  const { previewer } = await showEditor();
  await press('Play Step');
  await happen(() => previewer.emit({ type: 'muted', muted: true }));
  expect(screen.getByText('Turn on sound to preview')).toBeOnTheScreen();

  await previewer.listen(0.2);
  await happen(() => AppState.addEventListener.mock.lastCall[1]('background'));
  expect(previewer.calls.at(-1)).toBe('stop');
  expect(screen.queryByText('Turn on sound to preview')).toBeNull();
});

test('VoiceOver adjusts a slider', async () => {
  await showEditor();
  await press(/^Sine ×1/);
  const gain = () => screen.getByRole('adjustable', { name: 'Gain' });
  await happen(() =>
    fireEvent(gain(), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } }),
  );
  expect(gain()).toHaveAccessibilityValue({ text: '95%' });
});

test('a failed save is shown until a retry works', async () => {
  const { disk } = await showEditor();
  disk.writesLeft = 0;
  await press('Add layer');
  expect(screen.getByText(/Changes are not saved yet/)).toBeOnTheScreen();
  disk.writesLeft = Infinity;
  await press('Retry');
  expect(screen.queryByText(/Changes are not saved yet/)).toBeNull();
});

test('a failed export says so, and a dismissed picker does not', async () => {
  const { exportFiles } = folderOutlets();
  await showEditor(services => ({
    ...services,
    exportFiles: { ...exportFiles, write: () => Promise.reject(new Error('ENOENT')) },
    documents: { ...services.documents, pickFolder: async () => null },
  }));
  const failure = () =>
    screen.queryByText('Export failed — not enough space or location unavailable');
  await press('Export');
  await press('Share');
  expect(failure()).toBeOnTheScreen();
  await press('Save to Files');
  expect(failure()).toBeNull();
});

test('storage that cannot be opened is not shown as an empty library', async () => {
  await show(services => {
    const readAll = jest
      .fn(services.recordFiles.readAll)
      .mockRejectedValueOnce(new Error('Locked'));
    return { ...services, recordFiles: { ...services.recordFiles, readAll } };
  });
  expect(screen.getByText('Your packs could not be opened')).toBeOnTheScreen();
  await press('Try again');
  expect(screen.getByText('Pads')).toBeOnTheScreen();
});

test.each([
  ['refuse', 'Sync off', /sign in to iCloud/],
  ['full', 'iCloud full', /free some space/],
])('a cloud in %s mode shows "%s", with guidance on a tap', async (mode, status, guidance) => {
  const { link } = await show();
  await happen(() => link.set({ mode }));
  await press(`Sync status: ${status}`);
  expect(screen.getByText(guidance)).toBeOnTheScreen();
});

test('another iCloud account is merged only when the user says so', async () => {
  const { link } = await show();
  await happen(() => link.set({ account: 'second' }));
  const before = link.calls.write;
  await press('Review');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(link.calls.write).toBe(before);
  await press('Merge with this account');
  expect(link.calls.write).toBe(before + 2);
});

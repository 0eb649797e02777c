import { native, sandbox } from '../standIns/nativeModules';
import fs from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Linking } from 'react-native';
import { createDeviceServices } from '../../src/api/deviceServices';
import { deliver } from '../../src/lib/export/deliver';
import { renderWav } from '../../src/lib/export/wav';
import { planWavs } from '../../src/lib/export/wavPlan';
import { DEFAULT_DEVICE } from '../../src/lib/model/devices';
import { design, layer } from '../support/designs';
import { settle } from '../support/settle';

const { RNDocumentPicker: picker, RNShare } = native;
const services = createDeviceServices();
const CANCELLED = { code: 'OPERATION_CANCELED', message: 'user canceled the document picker' };

const wavetable = design([layer()], { name: '100% #1 Glöck' });
const wav = Buffer.from(renderWav(wavetable, DEFAULT_DEVICE, 44100));
const targets = [{ device: DEFAULT_DEVICE, sampleRate: 44100 }];
const plan = planWavs(services.renderer, { wholePack: false, wavetables: [wavetable], targets });
const control = { signal: new AbortController().signal, onProgress() {} };
const exportTo = async destination => (await deliver(services, destination, plan, control)).outcome;

describe('Save to Files', () => {
  test('decodes the folder once, and releases it under its untouched URI', async () => {
    const folder = `${sandbox}/My Synths %20 ü`;
    const uri = `${pathToFileURL(folder)}/`;
    fs.mkdirSync(folder);
    picker.pickDirectory.mockResolvedValue({ uri });
    expect(await exportTo('files')).toBe('done');
    expect(fs.readdirSync(folder)).toEqual(['100% #1 Glöck.wav']);
    expect(fs.readFileSync(`${folder}/100% #1 Glöck.wav`).equals(wav)).toBe(true);
    expect(picker.releaseSecureAccess.mock.calls).toEqual([[[uri]]]);
  });

  test('fails on denied access, which resolves, and not on Cancel, which rejects', async () => {
    picker.pickDirectory.mockResolvedValue({
      uri: `file://${sandbox}/`,
      error: 'sourceAccessError',
    });
    expect(await exportTo('files')).toBe('failed');
    picker.pickDirectory.mockRejectedValue(CANCELLED);
    expect(await exportTo('files')).toBe('cancelled');
  });
});

describe('Share', () => {
  test('hands over an encoded file URL', async () => {
    RNShare.open.mockResolvedValue({ success: true, message: 'com.apple.UIKit.activity.AirDrop' });
    expect(await exportTo('share')).toBe('done');
    const [[{ urls }]] = RNShare.open.mock.calls;
    expect(fs.readFileSync(fileURLToPath(urls[0])).equals(wav)).toBe(true);
  });

  test('tells a dismissal from an error', async () => {
    RNShare.open.mockResolvedValue({ success: false, message: '' });
    expect(await exportTo('share')).toBe('cancelled');
    RNShare.open.mockRejectedValue({ code: 'error', message: 'activityError' });
    expect(await exportTo('share')).toBe('failed');
  });
});

function fileAt(path) {
  fs.writeFileSync(`${sandbox}/${path}`, 'Glöck');
  return String(pathToFileURL(`${sandbox}/${path}`));
}

test('a picked file is read and its copy removed, and Cancel gives none', async () => {
  picker.pick.mockResolvedValue([{ uri: fileAt('tmp/My Pads.plywave'), error: null }]);
  const file = await services.documents.pickFile();
  expect([file.name, await file.bytes(), await file.text()]).toEqual([
    'My Pads.plywave',
    6,
    'Glöck',
  ]);
  await file.release();
  expect(fs.existsSync(`${sandbox}/tmp/My Pads.plywave`)).toBe(false);

  picker.pick.mockRejectedValue(CANCELLED);
  expect(await services.documents.pickFile()).toBeNull();
});

test("opened files arrive once each, and only the app's own copy is removed", async () => {
  const opened = [];
  Linking.getInitialURL.mockResolvedValue(fileAt('In place.plywave'));
  services.documents.onOpen(file => opened.push(file))();
  services.documents.onOpen(file => opened.push(file));
  await settle();
  Linking.addEventListener.mock.lastCall[1]({ url: fileAt('Documents/Inbox/Mailed.plywave') });

  expect(opened.map(({ name }) => name)).toEqual(['In place.plywave', 'Mailed.plywave']);
  await Promise.all(opened.map(file => file.release()));
  expect(fs.existsSync(`${sandbox}/In place.plywave`)).toBe(true);
  expect(fs.readdirSync(`${sandbox}/Documents/Inbox`)).toEqual([]);
});

import { native } from '../standIns/nativeModules';
import { previewer } from '../../src/api/previewer';

const { NativePreviewer } = native;
const decode = base64 => [
  ...new Float32Array(Uint8Array.from(Buffer.from(base64, 'base64')).buffer),
];

test('PCM crosses as base64 floats, and a stop has no loop', async () => {
  const stereo = [Float32Array.of(0.5, -1), Float32Array.of(0.25, 0)];
  await previewer.playStep({ lead: stereo, loop: [stereo[0].subarray(1)] });
  await previewer.stop([stereo[1]]);
  expect(NativePreviewer.enqueue.mock.calls.map(call => call.map(pcm => pcm.map(decode)))).toEqual([
    [
      [
        [0.5, -1],
        [0.25, 0],
      ],
      [[-1]],
    ],
    [[[0.25, 0]], []],
  ]);
});

test('events are passed on until unsubscribed, and an interruption halts a late passage', () => {
  const events = [];
  const stop = previewer.onEvent(event => events.push(event));
  NativePreviewer.onMuteChecked.emit(true);
  NativePreviewer.onInterrupted.emit();
  stop();
  NativePreviewer.onMuteChecked.emit(false);
  expect(events).toEqual([{ type: 'muted', muted: true }, { type: 'interrupted' }]);
  expect(NativePreviewer.halt).toHaveBeenCalledTimes(1);
});

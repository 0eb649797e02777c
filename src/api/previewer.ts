import { queuePreviewer, type Pcm } from '../lib/audio/previewer';
import { toBase64 } from '../lib/export/base64';
import NativePreviewer from './NativePreviewer';

const encode = (pcm: Pcm) =>
  pcm.map(({ buffer, byteOffset, byteLength }) =>
    toBase64(new Uint8Array(buffer, byteOffset, byteLength)),
  );

export const previewer = queuePreviewer(
  (lead, loop) => NativePreviewer.enqueue(encode(lead), encode(loop ?? [])),
  listener => {
    const subscriptions = [
      NativePreviewer.onInterrupted(() => {
        // A passage that was on its way at that moment would start the sound again, unattended.
        NativePreviewer.halt();
        listener({ type: 'interrupted' });
      }),
      NativePreviewer.onMuteChecked(muted => listener({ type: 'muted', muted })),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  },
);

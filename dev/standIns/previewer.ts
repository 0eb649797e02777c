import {
  PREVIEW_RATE,
  queuePreviewer,
  type Pcm,
  type Previewer,
} from '../../src/lib/audio/previewer';

/** In samples: the least notice that the audio thread gets, and how early a passage's turn comes. */
const NOTICE = 1024;
const LOOKAHEAD = 3072;

export function webAudioPreviewer(): Previewer {
  /** Made on the first Play, since a browser allows sound only after a tap. */
  let context: AudioContext | undefined;
  /** The sample at which the last lead ends, and its loop, if any, starts. */
  let leadEnd = 0;
  let looping: AudioBufferSourceNode | undefined;

  function playAt(audio: AudioContext, pcm: Pcm, sample: number, loop: boolean) {
    const buffer = audio.createBuffer(pcm.length, pcm[0].length, PREVIEW_RATE);
    pcm.forEach((samples, channel) => buffer.getChannelData(channel).set(samples));
    const source = new AudioBufferSourceNode(audio, { buffer, loop });
    source.connect(audio.destination);
    source.start(sample / PREVIEW_RATE);
    return source;
  }

  async function enqueue(lead: Pcm, loop: Pcm | null) {
    context ??= new AudioContext({ sampleRate: PREVIEW_RATE });
    if (context.state !== 'running') await context.resume();
    const now = Math.ceil(context.currentTime * PREVIEW_RATE);
    const seamEvery = looping?.buffer?.length ?? 1;
    const start =
      leadEnd + seamEvery * Math.max(0, Math.ceil((now + NOTICE - leadEnd) / seamEvery));

    looping?.stop(start / PREVIEW_RATE);
    playAt(context, lead, start, false);
    leadEnd = start + lead[0].length;
    looping = loop ? playAt(context, loop, leadEnd, true) : undefined;

    await new Promise(done => setTimeout(done, (1000 * (start - LOOKAHEAD - now)) / PREVIEW_RATE));
    return start;
  }

  // A page is told neither of a silent switch nor of the volume.
  return queuePreviewer(enqueue, () => () => {});
}

import { peak, pitchOf } from '../support/measure';

/** Taps whatever the page sends to its speakers. Call it before the page loads. */
export async function earsOn(page) {
  await page.addInitScript(() => {
    const { connect } = AudioNode.prototype;
    AudioNode.prototype.connect = function (target) {
      window.ears ??= new AnalyserNode(this.context, { fftSize: 8192 });
      connect.call(this, window.ears);
      return connect.call(this, target);
    };
  });

  const samples = () =>
    page.evaluate(() => {
      const latest = new Float32Array(8192);
      window.ears?.getFloatTimeDomainData(latest);
      return [...latest];
    });
  return {
    samples,
    level: async () => peak(await samples()),
    pitch: async () => pitchOf(await samples()),
  };
}

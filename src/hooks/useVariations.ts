import { useEffect, useState } from 'react';
import { createVariationMaker, VARIATIONS_PER_ROLL } from '../lib/audio/variations';
import type { Design, Sound } from '../lib/model/schema';

/** A roll of variations, from subtle to wild. They come one per screen frame, so taps never wait. */
export function useVariations(source: Sound) {
  const [makeVariation] = useState(() => createVariationMaker(source, Math.random));
  const [made, setMade] = useState<(Design | null)[]>([]);
  const rolling = made.length < VARIATIONS_PER_ROLL;

  useEffect(() => {
    if (!rolling) return;
    const strength = made.length / (VARIATIONS_PER_ROLL - 1);
    const frame = requestAnimationFrame(() => setMade([...made, makeVariation(strength)]));
    return () => cancelAnimationFrame(frame);
  }, [made, makeVariation, rolling]);

  return {
    variations: made.filter(variation => variation !== null),
    rolling,
    rollAgain: () => setMade([]),
  };
}

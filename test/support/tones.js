import {SAMPLE_RATE} from '../../src/api/core/audioFormat.js';

/** The pitch of a pure tone in hertz, from the distance between its upward zero crossings. */
export function pitchOf(samples, sampleRate = SAMPLE_RATE) {
  const crossings = [...samples.keys()].filter(i => samples[i - 1] < 0 && samples[i] >= 0);
  return ((crossings.length - 1) * sampleRate) / (crossings.at(-1) - crossings[0]);
}

/** 16-bit samples of a sine wave, as bytes. */
export function tone(hertz, seconds) {
  const samples = Int16Array.from(
    {length: Math.round(seconds * SAMPLE_RATE)},
    (_, i) => 8000 * Math.sin((2 * Math.PI * hertz * i) / SAMPLE_RATE),
  );
  return Buffer.from(samples.buffer);
}

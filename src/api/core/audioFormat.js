/** Every recording is 24 kHz, 16-bit, mono PCM in a WAV file. */
export const SAMPLE_RATE = 24_000;
export const BYTES_PER_SECOND = SAMPLE_RATE * 2;
export const WAV_HEADER_BYTES = 44;

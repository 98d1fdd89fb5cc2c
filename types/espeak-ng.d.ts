declare module '@echogarden/espeak-ng-emscripten' {
  class Synthesiser {
    get_samplerate(): number;
    set_voice(name: string): number;
    set_rate(wordsPerMinute: number): void;
    synthesize(
      text: string,
      onChunk: (samples: Int16Array, events: {type: string; id: string}[]) => void,
    ): void;
  }
  export default function load(): Promise<{eSpeakNGWorker: typeof Synthesiser}>;
}

export const DEFAULT_TEXT_MODEL = 'gpt-6.1-terra';
export const DEFAULT_SPEECH_MODEL = 'gpt-realtime-2.1-mini';
export const DEFAULT_VOICES = {A: 'marin', B: 'cedar'};

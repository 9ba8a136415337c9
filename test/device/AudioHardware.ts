import type {
  AudioRecorderCallbackOptions,
  SessionOptions,
} from 'react-native-audio-api';

interface AudioHardware {
  isAvailable: boolean;
  isRecording: boolean;
  activeSession: SessionOptions | null;
  format: AudioRecorderCallbackOptions | null;
  emitSamples(samples: Float32Array): void;
  emitError(): void;
  emitInterruption(type: 'began' | 'ended'): void;
}

const INITIAL_STATE: AudioHardware = {
  isAvailable: true,
  isRecording: false,
  activeSession: null,
  format: null,
  emitSamples() {},
  emitError() {},
  emitInterruption() {},
};

/** The native side of the react-native-audio-api mock. */
export const audioHardware = { ...INITIAL_STATE };

export function resetAudioHardware(): void {
  Object.assign(audioHardware, INITIAL_STATE);
}

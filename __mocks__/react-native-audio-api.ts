import type {
  AudioRecorderCallbackOptions,
  SessionOptions,
} from 'react-native-audio-api';

import { audioHardware } from '../test/device/AudioHardware';

const SUCCESS = { status: 'success' };

function createFailure(message: string) {
  return { status: 'error', message };
}

/** Like the library, reports a failure in its result instead of rejecting. */
export class AudioRecorder {
  onError(listener: () => void) {
    audioHardware.emitError = listener;
  }

  onAudioReady(
    format: AudioRecorderCallbackOptions,
    listener: (event: object) => void,
  ) {
    audioHardware.format = format;
    audioHardware.emitSamples = samples =>
      listener({
        buffer: { getChannelData: () => samples },
        numFrames: samples.length,
      });
    return SUCCESS;
  }

  clearOnAudioReady() {
    audioHardware.emitSamples = () => {};
  }

  async start() {
    if (!audioHardware.isAvailable) {
      return createFailure('Failed to open audio stream');
    }
    if (audioHardware.isRecording) {
      return createFailure('Recorder is already recording');
    }
    audioHardware.isRecording = true;
    return SUCCESS;
  }

  async stop() {
    if (!audioHardware.isRecording) {
      return createFailure('Recorder is not in recording state.');
    }
    audioHardware.isRecording = false;
    return SUCCESS;
  }
}

let requestedOptions: SessionOptions = { iosCategory: 'playback' };
let observesInterruptions = false;

export const AudioManager = {
  setAudioSessionOptions(options: SessionOptions) {
    requestedOptions = options;
  },
  async setAudioSessionActivity(isActive: boolean) {
    audioHardware.activeSession = isActive ? requestedOptions : null;
  },
  observeAudioInterruptions(isEnabled: boolean) {
    observesInterruptions = isEnabled;
  },
  addSystemEventListener(name: string, listener: (event: object) => void) {
    audioHardware.emitInterruption = type => {
      if (name === 'interruption' && observesInterruptions) {
        listener({ type, shouldResume: false });
      }
    };
  },
};

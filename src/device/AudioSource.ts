import { Platform } from 'react-native';
import {
  AudioManager,
  AudioRecorder,
  type Result,
} from 'react-native-audio-api';

import type { AudioErrorReason, AudioSource } from '@appTypes/Device';
import { Emitter } from '@utils/Emitter';

import { createSampleRateCheck } from './SampleRateCheck';

const BUFFERS_PER_SECOND = 10;

function throwOnError(result: Result<unknown>): void {
  if (result.status === 'error') {
    throw new Error(`AudioRecorder failed: ${result.message}`);
  }
}

export function createAudioSource(): AudioSource {
  const recorder = new AudioRecorder();
  const buffers = new Emitter<Float32Array>();
  const errors = new Emitter<AudioErrorReason>();

  recorder.onError(() => errors.emit('unavailable'));
  // On Android this event only means that another app began to play sound.
  if (Platform.OS === 'ios') {
    AudioManager.observeAudioInterruptions(true);
    AudioManager.addSystemEventListener('interruption', ({ type }) => {
      if (type === 'began') {
        errors.emit('interrupted');
      }
    });
  }

  async function startRecorder(sampleRateHz: number) {
    const isRateCorrect = createSampleRateCheck(sampleRateHz);
    const format = {
      sampleRate: sampleRateHz,
      bufferLength: sampleRateHz / BUFFERS_PER_SECOND,
      channelCount: 1,
    };
    throwOnError(
      recorder.onAudioReady(format, ({ buffer, numFrames }) => {
        if (isRateCorrect(numFrames)) {
          // The library allocates each buffer anew, at exactly `numFrames`.
          buffers.emit(buffer.getChannelData(0));
        } else {
          errors.emit('rateChanged');
        }
      }),
    );
    throwOnError(await recorder.start());
  }

  async function releaseSession() {
    recorder.clearOnAudioReady();
    await AudioManager.setAudioSessionActivity(false);
  }

  return {
    async start(sampleRateHz) {
      // Measurement mode turns off gain control and voice processing.
      AudioManager.setAudioSessionOptions({
        iosCategory: 'record',
        iosMode: 'measurement',
        iosOptions: [],
      });
      await AudioManager.setAudioSessionActivity(true);
      try {
        await startRecorder(sampleRateHz);
      } catch (error) {
        // An active recording session silences every other app on iOS.
        await releaseSession();
        throw error;
      }
    },
    async stop() {
      const result = await recorder.stop();
      await releaseSession();
      throwOnError(result);
    },
    onBuffer: listener => buffers.subscribe(listener),
    onError: listener => errors.subscribe(listener),
  };
}

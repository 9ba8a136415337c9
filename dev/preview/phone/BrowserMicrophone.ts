import { MICROPHONE_RATE_HZ } from '@services/reception/MicrophoneService';

import processorUrl from './CaptureProcessor.js?url&no-inline';

/** Opens the computer's microphone; resolves to a function that closes it. */
export async function openMicrophone(
  onBuffer: (samples: Float32Array) => void,
) {
  const stream = await navigator.mediaDevices.getUserMedia({
    audio: {
      autoGainControl: false,
      echoCancellation: false,
      noiseSuppression: false,
    },
  });
  const context = new AudioContext({ sampleRate: MICROPHONE_RATE_HZ });
  await context.audioWorklet.addModule(processorUrl);
  const capture = new AudioWorkletNode(context, 'capture', {
    numberOfOutputs: 0,
  });
  capture.port.onmessage = ({ data }) => onBuffer(data);
  context.createMediaStreamSource(stream).connect(capture);

  return () => {
    stream.getTracks().forEach(track => track.stop());
    context.close();
  };
}

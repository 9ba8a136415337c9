/* global AudioWorkletProcessor, registerProcessor */

/** Collects 128-sample render quanta into buffers of about 0.1 s. */
class CaptureProcessor extends AudioWorkletProcessor {
  buffer = new Float32Array(38 * 128);
  sampleCount = 0;

  process([[samples]]) {
    if (samples) {
      this.buffer.set(samples, this.sampleCount);
      this.sampleCount += samples.length;
    }
    if (this.sampleCount === this.buffer.length) {
      this.port.postMessage(this.buffer);
      this.sampleCount = 0;
    }
    return true;
  }
}

registerProcessor('capture', CaptureProcessor);

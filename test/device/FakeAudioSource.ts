import type { AudioErrorReason, AudioSource } from '@appTypes/Device';
import { Emitter } from '@utils/Emitter';

export class FakeAudioSource implements AudioSource {
  isOpen = false;

  private readonly buffers = new Emitter<Float32Array>();
  private readonly errors = new Emitter<AudioErrorReason>();

  async start() {
    this.isOpen = true;
  }

  async stop() {
    this.isOpen = false;
  }

  onBuffer(listener: (samples: Float32Array) => void) {
    return this.buffers.subscribe(listener);
  }

  onError(listener: (reason: AudioErrorReason) => void) {
    return this.errors.subscribe(listener);
  }

  emitBuffer(samples: Float32Array) {
    if (this.isOpen) {
      this.buffers.emit(samples);
    }
  }

  emitError(reason: AudioErrorReason) {
    this.errors.emit(reason);
  }
}

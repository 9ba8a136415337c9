export type InputStatus = 'live' | 'silent' | 'stalled';

const TIMEOUT_SECONDS = 3;

/**
 * Detects microphone failures that raise no error: Android feeds zeros while
 * another app has the microphone, and a lost input device delivers nothing.
 */
export class InputMonitor {
  private zeroSampleCount = 0;
  private secondsWithoutBuffer = 0;
  private readonly intervalId: ReturnType<typeof setInterval>;

  constructor(
    private readonly sampleRateHz: number,
    private readonly onStatus: (status: InputStatus) => void,
  ) {
    // Counting ticks, not elapsed time, keeps a busy thread from looking stalled.
    this.intervalId = setInterval(() => {
      if (++this.secondsWithoutBuffer > TIMEOUT_SECONDS) {
        onStatus('stalled');
      }
    }, 1000);
  }

  inspectBuffer(samples: Float32Array): void {
    this.secondsWithoutBuffer = 0;
    if (samples.some(sample => sample !== 0)) {
      this.zeroSampleCount = 0;
      this.onStatus('live');
      return;
    }
    this.zeroSampleCount += samples.length;
    if (this.zeroSampleCount >= TIMEOUT_SECONDS * this.sampleRateHz) {
      this.onStatus('silent');
    }
  }

  dispose(): void {
    clearInterval(this.intervalId);
  }
}

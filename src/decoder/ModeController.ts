import type { EndReason } from '@appTypes/FaxImage';
import type { DecoderState, ToneSensitivity } from '@appTypes/Pipeline';

import type { BasebandBlock, SignalContext } from './Baseband';
import type { EmitEvent } from './ChartWriter';
import type { SignalHistories } from './Demodulator';

/** What the decoder provides to the controller of a receive mode. */
export interface ModeEnvironment {
  histories: SignalHistories;
  /** Updated in place by the decoder. */
  context: Readonly<SignalContext>;
  /** The line length to use until phasing gives a better one. */
  samplesPerLine: number;
  getToneSensitivity(): ToneSensitivity;
  setState(state: DecoderState): void;
  emitEvent: EmitEvent;
}

/** Decides where charts begin and end. */
export interface ModeController {
  /** Called with the discriminator's input, after the histories have grown. */
  processBlock(block: BasebandBlock): void;
  isTrackingPhasing?(): boolean;
  joinPicture?(): void;
  /** Ends the current chart, if there is one, at `endPosition`. */
  stopReception(endReason: EndReason, endPosition: number): void;
}

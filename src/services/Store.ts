import type { Unsubscribe } from '@appTypes/Device';
import { Emitter } from '@utils/Emitter';

/** Immutable typed state that screens and other services subscribe to. */
export class Store<State> {
  private readonly changes = new Emitter<State>();

  constructor(private currentState: State) {}

  get state(): State {
    return this.currentState;
  }

  subscribe(listener: (state: State) => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  protected setState(changes: Partial<State>): void {
    this.currentState = { ...this.currentState, ...changes };
    this.changes.emit(this.currentState);
  }
}

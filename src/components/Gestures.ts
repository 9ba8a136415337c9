/** An `activeOffsetX` that leaves vertical drags to the surrounding scroll view. */
export const SIDEWAYS_DRAG_OFFSETS: [number, number] = [-4, 4];

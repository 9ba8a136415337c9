/** A rejection handler for best-effort work; say at the call site why it is safe. */
export function ignoreError(): void {}

/** For nouns whose plural adds an s: "1 chart", "2 charts". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Prefixes a non-zero value with a plus or a typographic minus sign. */
export function formatSigned(value: number, decimalCount = 0): string {
  const magnitude = Math.abs(value).toFixed(decimalCount);
  if (value === 0) {
    return magnitude;
  }
  return `${value < 0 ? '−' : '+'}${magnitude}`;
}

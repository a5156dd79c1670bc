/** Converts a ratio to a length for styles and SVG attributes. */
export function formatPercentage(ratio: number): `${number}%` {
  return `${Number((ratio * 100).toFixed(2))}%`;
}

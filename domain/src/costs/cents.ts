const BASIS_POINTS_PER_UNIT = 10_000;

/** The largest amount that a user can enter. Its cents times any rate is still an exact integer. */
export const MAX_AMOUNT_EUR = 1_000_000_000;

export function convertToCents(amountEur: number): number {
  return Math.round(amountEur * 100);
}

export function convertToEuros(cents: number): number {
  return cents / 100;
}

/** Returns `rate` basis points of `cents`, rounded to a whole cent by `round`. */
export function applyRate(cents: number, rate: number, round: (value: number) => number = Math.round): number {
  return round((cents * rate) / BASIS_POINTS_PER_UNIT);
}

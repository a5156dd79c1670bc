const GOLDEN_RATIO_32 = 0x9e3779b9;

/** MurmurHash3's finalizer: each input bit changes about half of the output bits. */
function mixBits(value: number): number {
  const first = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  const second = Math.imul(first ^ (first >>> 13), 0xc2b2ae35);
  return (second ^ (second >>> 16)) >>> 0;
}

export type Weighted<Value> = readonly (readonly [value: Value, weight: number])[];

/** A repeatable random sequence. It is seeded with several integers, so that each generated object can have its own. */
export class Random {
  #state: number;

  constructor(...seeds: number[]) {
    this.#state = seeds.reduce((state, seed) => mixBits(state + GOLDEN_RATIO_32 + mixBits(seed)), 0);
  }

  /** `maximum` is excluded. */
  nextFloat(minimum = 0, maximum = 1): number {
    this.#state = (this.#state + GOLDEN_RATIO_32) | 0;
    return minimum + (mixBits(this.#state) / 2 ** 32) * (maximum - minimum);
  }

  /** `maximum` is included. */
  nextInteger(minimum: number, maximum: number): number {
    return Math.floor(this.nextFloat(minimum, maximum + 1));
  }

  nextBoolean(probability: number): boolean {
    return this.nextFloat() < probability;
  }

  nextLogNormal(median: number, sigma: number): number {
    const normal = Math.sqrt(-2 * Math.log(1 - this.nextFloat())) * Math.cos(2 * Math.PI * this.nextFloat());
    return median * Math.exp(sigma * normal);
  }

  pickItem<const Value>(values: readonly Value[]): Value {
    return values[this.nextInteger(0, values.length - 1)] as Value;
  }

  pickWeighted<const Value>(entries: Weighted<Value>): Value {
    let remainder = this.nextFloat() * entries.reduce((sum, entry) => sum + entry[1], 0);
    const picked = entries.find((entry) => (remainder -= entry[1]) < 0);
    if (!picked) throw new Error('entries must hold a positive weight');
    return picked[0];
  }
}

export const SAMPLE_RATE_HZ = 48_000;

export interface StereoSignal {
  left: Float32Array;
  right: Float32Array;
}

/** Returns the next number of a sequence that is uniform in -1..1. */
export type RandomGenerator = () => number;

export function convertSecondsToSamples(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE_HZ);
}

export function convertDecibelsToGain(decibels: number): number {
  return 10 ** (decibels / 20);
}

export function createSilence(sampleCount: number): StereoSignal {
  return { left: new Float32Array(sampleCount), right: new Float32Array(sampleCount) };
}

/** A fixed-seed Lehmer generator, so that every run renders the same samples. */
export function createRandomGenerator(): RandomGenerator {
  const modulus = 2 ** 31 - 1;
  let state = 123_456_789;
  return () => {
    state = (state * 48_271) % modulus;
    return (2 * state) / modulus - 1;
  };
}

/** Returns a stateful one-pole low-pass filter that processes one sample per call. */
export function createLowPassFilter(cutoffHz: number): (input: number) => number {
  const coefficient = 1 - Math.exp((-2 * Math.PI * cutoffHz) / SAMPLE_RATE_HZ);
  let output = 0;
  return (input) => {
    output += coefficient * (input - output);
    return output;
  };
}

/** Adds `source` to `loop` at `startIndex`. Samples past the end of `loop` wrap to its start. */
export function mixIntoLoop(
  loop: Float32Array,
  source: Float32Array,
  startIndex: number,
  gain: number,
): void {
  for (let index = 0; index < source.length; index++) {
    loop[(startIndex + index) % loop.length]! += source[index]! * gain;
  }
}

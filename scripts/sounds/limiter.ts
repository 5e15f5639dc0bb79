import { convertDecibelsToGain, convertSecondsToSamples, type StereoSignal } from './signal';

/** Leaves headroom for the peaks that Vorbis encoding and reconstruction add. */
const MAX_AMPLITUDE = convertDecibelsToGain(-2);
const ATTACK_SAMPLES = convertSecondsToSamples(0.02);
const RELEASE_SAMPLES = convertSecondsToSamples(0.25);

/**
 * Amplifies `loop` by `gainDb` and attenuates the peaks that then exceed `MAX_AMPLITUDE`. The gain curve
 * is smoothed in both directions and twice around the loop, so it is continuous at the boundary.
 */
export function amplifyAndLimit(loop: StereoSignal, gainDb: number): StereoSignal {
  const { left, right } = loop;
  const sampleCount = left.length;
  const maxGain = convertDecibelsToGain(gainDb);
  const gains = Float64Array.from(left, (sample, index) =>
    Math.min(maxGain, MAX_AMPLITUDE / Math.max(Math.abs(sample), Math.abs(right[index]!))),
  );

  const constrainSlope = (index: number, neighborIndex: number, timeConstant: number): void => {
    const neighborGain = gains[neighborIndex % sampleCount]!;
    const allowedGain = neighborGain + (maxGain - neighborGain) / timeConstant;
    gains[index % sampleCount] = Math.min(gains[index % sampleCount]!, allowedGain);
  };
  for (let index = 1; index <= 2 * sampleCount; index++) {
    constrainSlope(index, index - 1, RELEASE_SAMPLES);
  }
  for (let index = 2 * sampleCount; index >= 0; index--) {
    constrainSlope(index, index + 1, ATTACK_SAMPLES);
  }

  const applyGain = (sample: number, index: number): number => sample * gains[index]!;
  return { left: left.map(applyGain), right: right.map(applyGain) };
}

import { convertSecondsToSamples, SAMPLE_RATE_HZ } from './signal';

/** An exponentially decaying sinusoid. `decaySec` is its time constant. */
export interface Overtone {
  frequencyHz: number;
  amplitude: number;
  decaySec: number;
  phaseRad?: number;
}

export interface Envelope {
  attackSec: number;
  /** The time from the onset to the start of the release. */
  holdSec: number;
  releaseSec: number;
}

const MAX_OVERTONE_HZ = 12_000;
/** Twelve time constants attenuate an overtone by 104 dB. */
const AUDIBLE_TIME_CONSTANTS = 12;

/** Returns a raised-cosine ramp from 0 to 1, with `progress` clamped to 0..1. */
export function computeFadeGain(progress: number): number {
  if (progress >= 1) return 1;
  return (1 - Math.cos(Math.PI * Math.max(0, progress))) / 2;
}

export function createNoteBuffer({ holdSec, releaseSec }: Envelope): Float32Array {
  return new Float32Array(convertSecondsToSamples(holdSec + releaseSec));
}

export function applyEnvelope(samples: Float32Array, envelope: Envelope): Float32Array {
  return samples.map((sample, index) => {
    const timeSec = index / SAMPLE_RATE_HZ;
    const attackGain = computeFadeGain(timeSec / envelope.attackSec);
    const releaseGain = computeFadeGain(1 - (timeSec - envelope.holdSec) / envelope.releaseSec);
    return sample * attackGain * releaseGain ** 2;
  });
}

/** Rotates a complex phasor, which avoids a `Math.sin` and a `Math.exp` call per sample. */
function addOvertone(samples: Float32Array, overtone: Overtone): void {
  const { frequencyHz, amplitude, decaySec, phaseRad = 0 } = overtone;
  const stepRad = (2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ;
  const damping = Math.exp(-1 / (decaySec * SAMPLE_RATE_HZ));
  const stepReal = damping * Math.cos(stepRad);
  const stepImaginary = damping * Math.sin(stepRad);
  const audibleSampleCount = convertSecondsToSamples(decaySec * AUDIBLE_TIME_CONSTANTS);
  const sampleCount = Math.min(samples.length, audibleSampleCount);

  let real = amplitude * Math.cos(phaseRad);
  let imaginary = amplitude * Math.sin(phaseRad);
  for (let index = 0; index < sampleCount; index++) {
    samples[index]! += imaginary;
    const nextReal = real * stepReal - imaginary * stepImaginary;
    imaginary = real * stepImaginary + imaginary * stepReal;
    real = nextReal;
  }
}

/** Additive synthesis: returns the sum of `overtones`, shaped by `envelope`. */
export function renderOvertones(overtones: Overtone[], envelope: Envelope): Float32Array {
  const samples = createNoteBuffer(envelope);
  for (const overtone of overtones) {
    if (overtone.frequencyHz < MAX_OVERTONE_HZ) addOvertone(samples, overtone);
  }
  return applyEnvelope(samples, envelope);
}

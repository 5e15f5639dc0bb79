import type { Instrument } from './instruments';
import { parseNotation } from './notation';
import { applyReverb, type ReverbSettings } from './reverb';
import {
  convertDecibelsToGain,
  convertSecondsToSamples,
  createRandomGenerator,
  createSilence,
  mixIntoLoop,
  type RandomGenerator,
  type StereoSignal,
} from './signal';

interface Part {
  instrument: Instrument;
  gainDb: number;
  /** From -1 (left) to 1 (right). */
  pan: number;
  /** Sustains every note to the end of its bar, as a piano's pedal does. */
  hasPedal?: boolean;
  /** See `parseNotation`. */
  notation: string;
}

export interface Score {
  /** The velocity (0..1) at the start of each bar. Its length is the score's bar count. */
  barVelocities: number[];
  /** The relative tempo deviation: slowest at the ends of each phrase, fastest in its middle. */
  rubatoDepth: number;
  maxOnsetDelaySec: number;
  reverb: ReverbSettings;
  parts: Part[];
}

const BARS_PER_PHRASE = 4;
const OFFBEAT_VELOCITY_FACTOR = 0.88;
const VELOCITY_VARIATION = 0.05;

function computeTimeSec(score: Score, positionBar: number, durationSec: number): number {
  const radiansPerBar = (2 * Math.PI) / BARS_PER_PHRASE;
  const shiftBars = (score.rubatoDepth * Math.sin(radiansPerBar * positionBar)) / radiansPerBar;
  return ((positionBar + shiftBars) / score.barVelocities.length) * durationSec;
}

function computeVelocity(
  { barVelocities }: Score,
  positionBar: number,
  random: RandomGenerator,
): number {
  const barIndex = Math.floor(positionBar);
  const barProgress = positionBar - barIndex;
  const startVelocity = barVelocities[barIndex]!;
  const endVelocity = barVelocities[(barIndex + 1) % barVelocities.length]!;
  const velocity = startVelocity + (endVelocity - startVelocity) * barProgress;
  const accentFactor = barProgress === 0 ? 1 : OFFBEAT_VELOCITY_FACTOR;
  return velocity * accentFactor * (1 + VELOCITY_VARIATION * random());
}

/** Renders `score` as one period of a loop. The tempo follows from `durationSec`. */
export function renderScore(score: Score, durationSec: number): StereoSignal {
  const loop = createSilence(convertSecondsToSamples(durationSec));
  const random = createRandomGenerator();

  for (const part of score.parts) {
    const panRad = ((part.pan + 1) * Math.PI) / 4;
    for (const event of parseNotation(part.notation, score.barVelocities.length)) {
      const endBar = part.hasPedal ? Math.ceil(event.endBar) : event.endBar;
      const onsetDelaySec = score.maxOnsetDelaySec * Math.abs(random());
      const startSec = computeTimeSec(score, event.startBar, durationSec) + onsetDelaySec;
      const holdSec = computeTimeSec(score, endBar, durationSec) - startSec;
      const velocity = computeVelocity(score, event.startBar, random);

      const samples = part.instrument(
        { frequencyHz: event.frequencyHz, holdSec, velocity },
        random,
      );
      const startIndex = convertSecondsToSamples(startSec);
      const gain = velocity * convertDecibelsToGain(part.gainDb);
      mixIntoLoop(loop.left, samples, startIndex, gain * Math.cos(panRad));
      mixIntoLoop(loop.right, samples, startIndex, gain * Math.sin(panRad));
    }
  }
  return applyReverb(loop, score.reverb);
}

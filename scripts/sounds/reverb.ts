import {
  convertDecibelsToGain,
  createLowPassFilter,
  mixIntoLoop,
  SAMPLE_RATE_HZ,
  type StereoSignal,
} from './signal';

export interface ReverbSettings {
  /** RT60: the time in which the tail decays by 60 dB. */
  decaySec: number;
  /** The RMS level of the reverberation, relative to the dry signal. */
  wetDb: number;
}

/** Prime lengths in samples, so that echoes rarely coincide. */
const DELAY_LENGTHS = {
  left: [1427, 1871, 2269, 2687, 3163, 3659, 4211, 4871],
  right: [1523, 1777, 2381, 2803, 3067, 3793, 4363, 4703],
};
const DIFFUSER_LENGTHS = [229, 173, 613, 449];
const DIFFUSER_GAIN = 0.65;
const DAMPING_CUTOFF_HZ = 5500;

/** Returns a stateful Schroeder all-pass filter that processes one sample per call. */
function createDiffuser(length: number): (input: number) => number {
  const buffer = new Float32Array(length);
  let index = 0;
  return (input) => {
    const delayed = buffer[index]!;
    const feedback = input + DIFFUSER_GAIN * delayed;
    buffer[index] = feedback;
    index = (index + 1) % length;
    return delayed - DIFFUSER_GAIN * feedback;
  };
}

/**
 * A feedback delay network with a Householder matrix. It processes `dry` twice and keeps the second
 * pass, whose start therefore contains the tail of the loop's end.
 */
function renderWetChannel(dry: Float32Array, lengths: number[], decaySec: number): Float32Array {
  const diffusers = DIFFUSER_LENGTHS.map(createDiffuser);
  const lines = lengths.map((length, lineIndex) => ({
    buffer: new Float32Array(length),
    gain: convertDecibelsToGain((-60 * length) / (decaySec * SAMPLE_RATE_HZ)),
    polarity: lineIndex % 2 === 0 ? 1 : -1,
    dampSample: createLowPassFilter(DAMPING_CUTOFF_HZ),
    output: 0,
  }));

  const wet = new Float32Array(dry.length);
  for (let index = 0; index < 2 * dry.length; index++) {
    let input = dry[index % dry.length]!;
    for (const diffuseSample of diffusers) input = diffuseSample(input);

    let outputSum = 0;
    for (const line of lines) {
      line.output = line.gain * line.dampSample(line.buffer[index % line.buffer.length]!);
      outputSum += line.output;
    }
    const reflection = (2 * outputSum) / lines.length;
    for (const line of lines) {
      line.buffer[index % line.buffer.length] = line.polarity * input + line.output - reflection;
    }
    wet[index % dry.length] = outputSum;
  }
  return wet;
}

function computeEnergy(samples: Float32Array): number {
  return samples.reduce((sum, sample) => sum + sample ** 2, 0);
}

export function applyReverb(loop: StereoSignal, { decaySec, wetDb }: ReverbSettings): StereoSignal {
  const processChannel = (channel: keyof StereoSignal): Float32Array => {
    const dry = loop[channel];
    const wet = renderWetChannel(dry, DELAY_LENGTHS[channel], decaySec);
    const unityGain = Math.sqrt(computeEnergy(dry) / computeEnergy(wet));
    const mix = dry.slice();
    mixIntoLoop(mix, wet, 0, unityGain * convertDecibelsToGain(wetDb));
    return mix;
  };
  return { left: processChannel('left'), right: processChannel('right') };
}

import { createLowPassFilter, type RandomGenerator, SAMPLE_RATE_HZ } from './signal';
import {
  applyEnvelope,
  computeFadeGain,
  createNoteBuffer,
  type Overtone,
  renderOvertones,
} from './synthesis';

interface Note {
  frequencyHz: number;
  holdSec: number;
  /** 0..1. The mixer scales the amplitude by it; instruments use it for brightness only. */
  velocity: number;
}

/** Returns the mono samples of one note, including its release. */
export type Instrument = (note: Note, random: RandomGenerator) => Float32Array;

/** A vibration mode of a struck bar. `ratio` is relative to the note's frequency. */
type BarMode = Omit<Overtone, 'frequencyHz'> & { ratio: number };

function listHarmonicNumbers(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index + 1);
}

function computeRolloffGain(frequencyHz: number, cutoffHz: number): number {
  return 1 / (1 + (frequencyHz / cutoffHz) ** 2);
}

function createBarOvertones(note: Note, modes: BarMode[]): Overtone[] {
  return modes.map(({ ratio, amplitude, decaySec }) => ({
    frequencyHz: note.frequencyHz * ratio,
    amplitude: ratio > 1 ? amplitude * note.velocity : amplitude,
    decaySec,
  }));
}

/** Short, randomly tuned modes: the transient of a hammer or finger on a soundboard. */
function createSoundboardOvertones(amplitude: number, random: RandomGenerator): Overtone[] {
  return listHarmonicNumbers(12).map((modeNumber) => ({
    frequencyHz: 115 * (modeNumber + 1 + random() / 2),
    amplitude: amplitude / Math.sqrt(modeNumber),
    decaySec: 0.025,
    phaseRad: Math.PI * random(),
  }));
}

/** Stiff strings with a two-stage decay. The two stages are detuned, so they beat slowly. */
export const renderFeltPiano: Instrument = ({ frequencyHz, holdSec, velocity }, random) => {
  const inharmonicity = 0.0003 * (frequencyHz / 262);
  const strings = listHarmonicNumbers(18).flatMap((harmonic) => {
    const overtoneHz = frequencyHz * harmonic * Math.sqrt(1 + inharmonicity * (harmonic ** 2 - 1));
    const hammerPositionGain = Math.abs(Math.sin((Math.PI * harmonic) / 8.3));
    const feltGain = computeRolloffGain(overtoneHz, 900 + 1300 * velocity);
    const amplitude = (2.6 * hammerPositionGain * feltGain) / harmonic ** 1.45;
    const decaySec = 3.6 / (1 + overtoneHz / 1100);
    const detuneHz = (0.25 + 0.1 * random()) * Math.sqrt(harmonic);
    return [
      { frequencyHz: overtoneHz, amplitude: 0.6 * amplitude, decaySec: decaySec / 4.5 },
      { frequencyHz: overtoneHz + detuneHz, amplitude: 0.4 * amplitude, decaySec },
    ];
  });
  const overtones = [...strings, ...createSoundboardOvertones(0.035, random)];
  return renderOvertones(overtones, { attackSec: 0.012, holdSec, releaseSec: 0.7 });
};

/** A string plucked at 29 % of its length. High harmonics decay first. */
export const renderHarp: Instrument = ({ frequencyHz, holdSec, velocity }, random) => {
  const strings = listHarmonicNumbers(14).map((harmonic) => {
    const overtoneHz = frequencyHz * harmonic;
    const pluckPositionGain = Math.sin(Math.PI * harmonic * 0.29);
    const fingerGain = computeRolloffGain(overtoneHz, 2000 + 2000 * velocity);
    return {
      frequencyHz: overtoneHz,
      amplitude: (pluckPositionGain * fingerGain) / harmonic ** 1.3,
      decaySec: 1.7 / (1 + overtoneHz / 450),
    };
  });
  const overtones = [...strings, ...createSoundboardOvertones(0.025, random)];
  return renderOvertones(overtones, { attackSec: 0.006, holdSec, releaseSec: 1.2 });
};

/** The second mode is 0.4 % above the first, and their beating is the tremolo. */
export const renderVibraphone: Instrument = (note) => {
  const overtones = createBarOvertones(note, [
    { ratio: 1, amplitude: 1, decaySec: 1.5 },
    { ratio: 1.004, amplitude: 0.14, decaySec: 2 },
    { ratio: 2, amplitude: 0.1, decaySec: 0.9 },
    { ratio: 4, amplitude: 0.13, decaySec: 0.35 },
    { ratio: 9.9, amplitude: 0.02, decaySec: 0.06 },
  ]);
  return renderOvertones(overtones, { attackSec: 0.01, holdSec: note.holdSec, releaseSec: 1.2 });
};

export const renderMarimba: Instrument = (note) => {
  const overtones = createBarOvertones(note, [
    { ratio: 1, amplitude: 1, decaySec: 0.24 },
    { ratio: 3.98, amplitude: 0.4, decaySec: 0.06 },
    { ratio: 9.8, amplitude: 0.1, decaySec: 0.015 },
  ]);
  return renderOvertones(overtones, { attackSec: 0.003, holdSec: note.holdSec, releaseSec: 0.4 });
};

export const renderBell: Instrument = (note) => {
  const overtones = createBarOvertones(note, [
    { ratio: 1, amplitude: 1, decaySec: 0.55 },
    { ratio: 2.003, amplitude: 0.4, decaySec: 0.35 },
    { ratio: 3.01, amplitude: 0.16, decaySec: 0.18 },
    { ratio: 4.18, amplitude: 0.08, decaySec: 0.08 },
    { ratio: 5.43, amplitude: 0.05, decaySec: 0.04 },
  ]);
  return renderOvertones(overtones, { attackSec: 0.003, holdSec: note.holdSec, releaseSec: 0.45 });
};

/** Odd harmonics only: a softened square wave. */
export const renderReed: Instrument = ({ frequencyHz, holdSec }) => {
  const overtones = [1, 3, 5, 7].map((harmonic) => ({
    frequencyHz: frequencyHz * harmonic,
    amplitude: 1 / harmonic ** 1.3,
    decaySec: 0.5,
  }));
  return renderOvertones(overtones, { attackSec: 0.008, holdSec: holdSec * 0.6, releaseSec: 0.08 });
};

/** Three detuned, low-passed sawtooth voices. */
export const renderPad: Instrument = ({ frequencyHz, holdSec }, random) => {
  const overtones = [-1, 0, 1].flatMap((voiceOffset) => {
    const detuneCents = 6 * voiceOffset + 1.5 * random();
    const voiceHz = frequencyHz * 2 ** (detuneCents / 1200);
    const voiceGain = voiceOffset === 0 ? 0.6 : 0.25;
    return listHarmonicNumbers(10).map((harmonic) => ({
      frequencyHz: voiceHz * harmonic,
      amplitude: (voiceGain * computeRolloffGain(voiceHz * harmonic, 1300)) / harmonic,
      decaySec: 9,
      phaseRad: Math.PI * random(),
    }));
  });
  return renderOvertones(overtones, { attackSec: 1.1, holdSec, releaseSec: 1.8 });
};

const FLUTE_HARMONIC_AMPLITUDES = [1, 0.28, 0.13, 0.035, 0.012];

/** Vibrato and upper harmonics fade in after the onset; breath noise surrounds the fundamental. */
export const renderFlute: Instrument = ({ frequencyHz, holdSec }, random) => {
  const envelope = { attackSec: 0.08, holdSec: holdSec - 0.04, releaseSec: 0.18 };
  const vibratoHz = 4.9 + 0.3 * random();
  const filterNoise = createLowPassFilter(350);
  const smoothNoise = createLowPassFilter(900);
  let phaseRad = 0;

  const samples = createNoteBuffer(envelope).map((_, index) => {
    const timeSec = index / SAMPLE_RATE_HZ;
    const vibratoDepth = computeFadeGain((timeSec - 0.2) / 0.5);
    const vibrato = vibratoDepth * Math.sin(2 * Math.PI * vibratoHz * timeSec);
    phaseRad += (2 * Math.PI * frequencyHz * (1 + 0.004 * vibrato)) / SAMPLE_RATE_HZ;
    const brightness = 0.6 + 0.4 * computeFadeGain(timeSec / 0.2) + 0.08 * vibrato;
    const tone = FLUTE_HARMONIC_AMPLITUDES.reduce(
      (sum, amplitude, order) =>
        sum + amplitude * brightness ** order * Math.sin((order + 1) * phaseRad),
      0,
    );
    const breathGain = 0.25 + 0.7 * Math.exp(-timeSec / 0.07);
    const breath = breathGain * smoothNoise(filterNoise(random())) * Math.sin(phaseRad);
    return (tone + breath) * (1 + 0.07 * vibrato) * Math.exp(-timeSec / 3.5);
  });
  return applyEnvelope(samples, envelope);
};

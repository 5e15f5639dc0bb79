import { renderHarp, renderPad, renderVibraphone } from '../instruments';
import type { Score } from '../score';

/**
 * A sparse vibraphone melody over sustained chords, in E flat major and 4/4. The harp answers
 * while the melody holds.
 *
 * Abmaj7 | Eb/G | Fm7 | Cm7 | Abmaj7 | Bb | Gm7 | Cm7 | Fm9 | Abmaj7 | Bbsus4 Bb | Eb
 */
export const STILL_WATER: Score = {
  barVelocities: [0.78, 0.76, 0.8, 0.76, 0.86, 0.88, 0.9, 0.88, 0.8, 0.8, 0.78, 0.7],
  rubatoDepth: 0.04,
  maxOnsetDelaySec: 0.02,
  reverb: { decaySec: 4.2, wetDb: -8.5 },
  parts: [
    {
      instrument: renderVibraphone,
      gainDb: 0,
      pan: 0.1,
      notation: `
        C6 - - Bb5 G5 - - -  | Bb5 - - G5 Eb5 - - - | F5 G5 Ab5 C6 | G5                  |
        C6 - - Bb5 Eb6 - - - | D6 - - C6 F5 - - -   | Bb5 D6 F6 D6 | Eb6 - - D6 C6 - - - |
        Ab5 - - C6 G5 - - -  | Eb5 F5 G5 C6         | Bb5 F5       | G5`,
    },
    {
      instrument: renderHarp,
      gainDb: -5,
      pan: -0.35,
      hasPedal: true,
      notation: `
        Ab3 Eb4 C5 . . . Eb5 C5 | G3 Eb4 Bb4 . . . Bb4 G4 | F3 C4 . Ab4 . C5 . Eb5 |
        C4 G4 Bb4 Eb5 . C6 Bb5 Eb5 |
        Ab3 Eb4 C5 . . . G5 Eb5 | Bb3 F4 D5 . . . D5 Bb4  | G3 D4 . Bb4 . D5 . F5  |
        C4 G4 Eb5 . . . G5 Eb5 |
        F3 C4 Ab4 . . . Eb5 C5  | Ab3 Eb4 . C5 . Eb5 . .  | Bb3 F4 Eb5 . . . D5 Bb4 |
        Eb4 Bb4 Eb5 F5 Bb5 . . .`,
    },
    {
      instrument: renderPad,
      gainDb: -11,
      pan: 0.3,
      notation: `
        Eb4+C5 | Eb4+Bb4 | Eb4+C5 | Eb4+Bb4 | Eb4+C5 | F4+D5 | F4+D5 | G4+Eb5 |
        Ab4+Eb5 | G4+Eb5 | Eb5 D5 | G4+Eb5 - - .`,
    },
    {
      instrument: renderPad,
      gainDb: -12,
      pan: -0.2,
      notation: `
        Ab3+G4 | G3+G4 | F3+Ab4 | C3+G4 | Ab3+G4 | Bb3+Bb4 | G3+Bb4 | C4+Bb4 |
        F3+C4 | Ab3+C4 | Bb3+F4 | Eb3+Bb3 - - .`,
    },
  ],
};

import { renderBell, renderMarimba, renderReed } from '../instruments';
import type { Score } from '../score';

/**
 * The main tone, in C major and 4/4: a bell call and marimba arpeggios over a reed that pulses on
 * C5 (523 Hz). Every other bar ends in a rest, so the level alternates instead of staying constant.
 *
 * C | F | Am | Gsus4 | C | F | Dm7 Gsus4 | C
 */
export const DAYBREAK: Score = {
  barVelocities: [0.92, 0.92, 0.92, 0.94, 1, 1, 1, 1],
  rubatoDepth: 0,
  maxOnsetDelaySec: 0.003,
  reverb: { decaySec: 1.1, wetDb: -14 },
  parts: [
    {
      instrument: renderBell,
      gainDb: 0,
      pan: 0.1,
      notation: `
        E6 E6 G6 E6 C6 - G5 - | A5 C6 F6 A6 F6 - . . |
        E6 E6 A6 E6 C6 - A5 - | G5 C6 D6 G6 D6 - . . |
        E6 E6 G6 E6 C7 - G6 - | A6 A6 C7 A6 F6 - . . |
        D6 F6 A6 F6 G6 F6 E6 D6 | E6 G6 E6 D6 C6 - . .`,
    },
    {
      instrument: renderMarimba,
      gainDb: -4,
      pan: -0.25,
      notation: `
        C4 G4 E5 G5 C4 G4 E5 G5 C4 G4 E5 G5 E5 G4 E5 G4 |
        F4 A4 F5 A5 F4 A4 F5 A5 F4+A5 - - - . . . . |
        A4 E5 A5 E5 A4 E5 A5 E5 A4 E5 A5 E5 A4 E5 A4 E5 |
        G4 D5 G5 D5 G4 D5 G5 D5 G4+G5 - - - . . . . |
        E4 G4 E5 G5 E4 G4 E5 G5 E4 G4 E5 G5 C6 G5 E5 G5 |
        F4 A4 F5 A5 F4 A4 F5 A5 F4+A5 - - - . . . . |
        D4 A4 F5 A5 D4 A4 F5 A5 G4 D5 F5 G5 G4 D5 F5 G5 |
        C4 G4 E5 G5 C4 G4 E5 G5 C4+E5 - - - . . . .`,
    },
    {
      instrument: renderReed,
      gainDb: -3,
      pan: 0,
      notation: `
        C5 C5 C5 C5 C5 C5 C5 C5 | C5 C5 C5 C5 C5 - . . |
        C5 C5 C5 C5 C5 C5 C5 C5 | C5 C5 C5 C5 C5 - . . |
        C5 C5 C5 C5 C5 C5 C5 C5 | C5 C5 C5 C5 C5 - . . |
        C5 C5 C5 C5 C5 C5 C5 C5 | C5 C5 C5 C5 C5 - . .`,
    },
  ],
};

import { renderFlute, renderHarp } from '../instruments';
import type { Score } from '../score';

/**
 * A pastoral for flute and harp in G major and 6/8, in ternary form.
 *
 * G  | C/G  | G   | D/F# | Em | C   | Am7 | D  |
 * Em | Bm/D | C   | G/B  | F  | C/E | Am7 | D7 |
 * G  | C/G  | G/B | Em   | C  | D7  | C/G | G
 */
export const OPEN_MEADOW: Score = {
  barVelocities: [
    0.72, 0.76, 0.78, 0.8, 0.78, 0.84, 0.8, 0.74, 0.82, 0.86, 0.86, 0.92, 0.84, 0.8, 0.8, 0.74,
    0.78, 0.8, 0.84, 0.9, 0.84, 0.78, 0.72, 0.68,
  ],
  rubatoDepth: 0.05,
  maxOnsetDelaySec: 0.012,
  reverb: { decaySec: 2.2, wetDb: -10 },
  parts: [
    {
      instrument: renderFlute,
      gainDb: -2,
      pan: 0.18,
      notation: `
        D5 - G5 B5 - A5 | G5 - - E5 - G5  | D5 - G5 B5 - D6  | A5 - - - - . |
        B5 - A5 G5 - B5 | C6 - B5 G5 - E5 | E5 - G5 C6 - B5  | A5 - - - . . |
        G5 - B5 E6 - -  | D6 - B5 F#5 - - | E5 - G5 C6 - E6  | D6 - - - - . |
        C6 - A5 F5 - A5 | G5 - E5 C6 - -  | C6 B5 A5 E5 - G5 | A5 - - - . . |
        D5 - G5 B5 - A5 | G5 - - E5 - G5  | D5 - G5 B5 - D6  | E6 - - B5 - . |
        C6 - B5 A5 - G5 | A5 - D5 F#5 - A5 | G5              | - . .`,
    },
    {
      instrument: renderHarp,
      gainDb: -3,
      pan: -0.25,
      hasPedal: true,
      notation: `
        G3 D4 G4 B4 G4 D4 | G3 E4 G4 C5 G4 E4   | G3 D4 G4 B4 D5 B4 | F#3 D4 A4 D5 F#5 D5 |
        E3 B3 G4 B4 E5 B4 | C4 E4 G4 C5 G4 E4   | A3 E4 G4 C5 G4 E4 | D4 F#4 A4 D5 E5 F#5 |
        E4 G4 B4 E5 B4 G4 | D4 F#4 B4 D5 B4 F#4 | C4 G4 C5 E5 C5 G4 | B3 G4 B4 D5 G5 D5   |
        F3 C4 A4 C5 A4 F4 | E3 C4 G4 C5 E5 C5   | A3 E4 A4 C5 A4 E4 | D4 A4 C5 F#5 D5 C5  |
        G3+B4 D4 G4 B4 G4 D4 | G3 E4 G4 C5 G4 E4 | B3 D4 G4 B4 D5 B4 | E4 G4 B4 E5 G5 E5  |
        C4 G4 C5 E5 C5 G4 | D4 F#4 A4 C5 A4 F#4 | G3 E4 G4 C5 E5 C5 | G3+B4 D5 G5 B5 . .`,
    },
  ],
};

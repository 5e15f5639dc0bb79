import { renderFeltPiano, renderPad } from '../instruments';
import type { Score } from '../score';

/**
 * A slow piano waltz in D major, over a descending bass.
 *
 * D     | A/C# | Bm7  | F#m/A | Gmaj7 | D/F# | Em7  | Asus4 A |
 * Gmaj7 | A/G  | F#m7 | Bm    | Em7   | A7   | G6/D | D
 */
export const FIRST_LIGHT: Score = {
  barVelocities: [
    0.72, 0.74, 0.78, 0.7, 0.76, 0.84, 0.8, 0.76, 0.92, 0.94, 0.9, 0.84, 0.84, 0.8, 0.74, 0.68,
  ],
  rubatoDepth: 0.06,
  maxOnsetDelaySec: 0.016,
  reverb: { decaySec: 2.6, wetDb: -9 },
  parts: [
    {
      instrument: renderFeltPiano,
      gainDb: 0,
      pan: 0.12,
      notation: `
        F#5 - - G5 A5 -  | E5 - - - A4 C#5   | D5 - - E5 F#5 -  | C#5               |
        B4 D5 B5         | A5 - - F#5 D5 -   | G5 - - F#5 D5 -  | E5 - - - F#5 A5   |
        B5 - - C#6 D6 -  | C#6 - E5          | A5 - - B5 C#6 -  | B5 F#5 -          |
        G5 - - A5 B5 -   | A5 G5 C#5         | E5 - - - D5 E5   | D5`,
    },
    {
      instrument: renderFeltPiano,
      gainDb: -8,
      pan: 0.25,
      notation: `
        .   | .       | .   | . . . . F#5 A5 |
        .   | .       | .   | D5 C#5 -       |
        F#5 | E5 - .  | E5  | D5             |
        D5  | C#5 - . | B4  | . . F#5 A5 D6 .`,
    },
    {
      instrument: renderFeltPiano,
      gainDb: -10,
      pan: -0.22,
      hasPedal: true,
      notation: `
        D3 A3 F#4 A4 F#4 D4 | C#3 A3 E4 A4 E4 .   | B2 F#3 D4 A4 F#4 D4  | A2 A3 F#4 A4 . .   |
        G3 D4 F#4 B4 F#4 D4 | F#3 D4 F#4 A4 F#4 . | E3 B3 G4 B4 G4 E4    | A3 E4 A4 E4 . .    |
        G3 D4 G4 B4 D5 B4   | G3 E4 A4 C#5 A4 E4  | F#3 C#4 A4 C#5 A4 E4 | B3 D4 F#4 B4 F#4 . |
        E3 B3 G4 B4 G4 E4   | A3 E4 G4 A4 G4 E4   | D3 B3 G4 D4 G4 .     | D3 A3 F#4 . . .`,
    },
    {
      instrument: renderPad,
      gainDb: -19,
      pan: 0,
      notation: `
        F#4+A4 | E4+A4  | F#4+B4  | F#4+A4 | F#4+B4 | F#4+A4 | G4+B4 | E4+A4 |
        G4+B4  | A4+C#5 | F#4+C#5 | F#4+B4 | G4+B4 | G4+A4  | G4+B4 | F#4+A4 - .`,
    },
  ],
};

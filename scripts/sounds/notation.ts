export interface NoteEvent {
  frequencyHz: number;
  /** Positions count bars from 0: 2.5 is the middle of the third bar. */
  startBar: number;
  endBar: number;
}

const SEMITONES_FROM_C = 'C.D.EF.G.A.B';
const ACCIDENTAL_SEMITONES: Record<string, number> = { '#': 1, b: -1 };

/** Returns the equal-tempered frequency of `pitch` in scientific notation, with A4 at 440 Hz. */
function parsePitch(pitch: string): number {
  const [, letter, accidental = '', octave] = /^([A-G])([#b])?(\d)$/.exec(pitch) ?? [];
  if (!letter) throw new Error(`Cannot parse pitch="${pitch}": expected a name such as F#5`);
  const semitone = SEMITONES_FROM_C.indexOf(letter) + (ACCIDENTAL_SEMITONES[accidental] ?? 0);
  const midiNumber = 12 * (Number(octave) + 1) + semitone;
  return 440 * 2 ** ((midiNumber - 69) / 12);
}

/**
 * Parses bars separated by `|`. The tokens of a bar divide it evenly: `F#5` is a note, `D4+A4` a
 * chord, `-` extends the previous token and `.` is a rest.
 */
export function parseNotation(notation: string, barCount: number): NoteEvent[] {
  const bars = notation.split('|');
  if (bars.length !== barCount) {
    throw new Error(`Cannot parse notation: it has ${bars.length} bars, but barCount=${barCount}`);
  }

  const events: NoteEvent[] = [];
  let activeEvents: NoteEvent[] = [];
  for (const [barIndex, bar] of bars.entries()) {
    const tokens = bar.trim().split(/\s+/);
    for (const [tokenIndex, token] of tokens.entries()) {
      const startBar = barIndex + tokenIndex / tokens.length;
      const endBar = barIndex + (tokenIndex + 1) / tokens.length;
      if (token === '-') {
        for (const event of activeEvents) event.endBar = endBar;
      } else {
        const pitches = token === '.' ? [] : token.split('+');
        activeEvents = pitches.map((pitch) => ({
          frequencyHz: parsePitch(pitch),
          startBar,
          endBar,
        }));
        events.push(...activeEvents);
      }
    }
  }
  return events;
}

interface PatternNote {
  frequencyHz: number;
  startBar: number;
  durationBars: number;
  gain: number;
}

const SEMITONE_LETTERS = "C D EF G A B";
const A4_HZ = 440;
const A4_SEMITONE_INDEX = 57;
const GHOST_NOTE_GAIN = 0.5;

/** Converts scientific pitch notation, such as "F#5", in equal temperament. */
export function parsePitchHz(pitch: string): number {
  const [, letter, accidental, octave] =
    /^([A-G])([#b]?)(\d)$/.exec(pitch) ?? [];
  if (letter === undefined) {
    throw new Error(
      `pitch must have the form C5, F#5 or Bb5, received "${pitch}"`,
    );
  }
  let semitoneIndex = Number(octave) * 12 + SEMITONE_LETTERS.indexOf(letter);
  if (accidental === "#") {
    semitoneIndex += 1;
  } else if (accidental === "b") {
    semitoneIndex -= 1;
  }
  return A4_HZ * 2 ** ((semitoneIndex - A4_SEMITONE_INDEX) / 12);
}

function parseStep(
  step: string,
  startBar: number,
  durationBars: number,
): PatternNote[] {
  if (step === ".") {
    return [];
  }
  const isGhostNote = step.startsWith("(") && step.endsWith(")");
  const pitches = (isGhostNote ? step.slice(1, -1) : step).split("+");
  return pitches.map((pitch) => ({
    frequencyHz: parsePitchHz(pitch),
    startBar,
    durationBars,
    gain: isGhostNote ? GHOST_NOTE_GAIN : 1,
  }));
}

/**
 * Repeats `bars` to fill `barCount`. The steps of a bar divide it equally. A step
 * is a note "C5", a chord "C5+E5", a ghost note "(C5)", a tie "-" or a rest ".".
 */
export function parsePattern(
  bars: readonly string[],
  barCount: number,
): PatternNote[] {
  if (barCount % bars.length !== 0) {
    throw new Error(
      `bars.length must divide barCount ${barCount}, received ${bars.length}`,
    );
  }
  const repeatedBars = Array.from(
    { length: barCount / bars.length },
    () => bars,
  ).flat();
  const notes: PatternNote[] = [];
  let activeNotes: PatternNote[] = [];
  for (const [barIndex, bar] of repeatedBars.entries()) {
    const steps = bar.trim().split(/\s+/);
    const stepBars = 1 / steps.length;
    for (const [stepIndex, step] of steps.entries()) {
      if (step === "-") {
        for (const note of activeNotes) {
          note.durationBars += stepBars;
        }
      } else {
        activeNotes = parseStep(
          step,
          barIndex + stepIndex * stepBars,
          stepBars,
        );
        notes.push(...activeNotes);
      }
    }
  }
  return notes;
}

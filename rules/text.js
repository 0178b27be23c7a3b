import { LIMITS } from './limits.js';

// PostgreSQL cannot store a NUL, and no keyboard means one.
export const tidyText = (text) => text.replaceAll('\0', '').trim();

export const characterCount = (text) => [...text].length;

export const lengthProblem = (text, max) => {
  const excess = characterCount(text) - max;
  return excess > 0 ? `Use at most ${max} characters (${excess} too many).` : null;
};

export const noteProblem = (note) => lengthProblem(tidyText(note), LIMITS.noteLength);

import { useState } from 'react';
import { INITIAL_SCOREBOARD, playPoint, STANDARD_FORMAT } from '../../utils/guide/scoreboard.js';

/** The practice match of "Learn to score". `startFrom` replaces the match and clears the undo history. */
export function useScoreboard() {
  const [history, setHistory] = useState([INITIAL_SCOREBOARD]);
  const [format, setFormat] = useState(STANDARD_FORMAT);

  return {
    scoreboard: history.at(-1),
    format,
    canUndo: history.length > 1,
    awardPoint: (winner) => setHistory((current) => [...current, playPoint(current.at(-1), winner, format)]),
    undoPoint: () => setHistory((current) => (current.length > 1 ? current.slice(0, -1) : current)),
    startFrom: (scoreboard) => setHistory([scoreboard]),
    updateFormat: (changes) => setFormat((current) => ({ ...current, ...changes })),
  };
}

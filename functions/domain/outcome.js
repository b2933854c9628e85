import { z } from 'zod';
import { idSchema } from './fields.js';
import { getPlayerId, getSide } from './matches.js';
import { Refusal } from './refusal.js';
import { getOppositeSide, isMatchTiebreak, judgeScore, MAX_SET_COUNT } from './score.js';

const MAX_SCORE_VALUE = 99;
const SET_FIELDS = ['a', 'b', 'tbA', 'tbB'];

const scoreValueSchema = z
  .int(`Enter scores as whole numbers from 0 to ${MAX_SCORE_VALUE}.`)
  .min(0)
  .max(MAX_SCORE_VALUE);
const tiebreakValueSchema = scoreValueSchema.nullable().default(null);
const setSchema = z.object({
  a: scoreValueSchema,
  b: scoreValueSchema,
  tbA: tiebreakValueSchema,
  tbB: tiebreakValueSchema,
});

/** How a match ended. `winnerId` is required only with `retired` or `walkover`. */
export const outcomeSchema = z.object({
  sets: z.array(setSchema).max(MAX_SET_COUNT, `A match has at most ${MAX_SET_COUNT} sets.`).default([]),
  retired: z.boolean().default(false),
  walkover: z.boolean().default(false),
  winnerId: idSchema.nullable().default(null),
});

/** A match that has a match tiebreak can be corrected with one, even after the arena stops allowing them. */
export const isMatchTiebreakAllowed = (match, standings) =>
  standings.allowMatchTiebreak || match.sets.some(isMatchTiebreak);

const createScoreRefusal = (message) => new Refusal('invalid-score', { message });

function resolveWalkoverWinnerId(match, { sets, retired, winnerId }) {
  if (match.type === 'friendly') throw createScoreRefusal('A friendly can’t be a walkover.');
  if (retired || sets.length > 0) throw createScoreRefusal('A walkover has no score.');
  return winnerId;
}

function resolveScoreWinnerId(match, { sets, retired, winnerId }, allowMatchTiebreak) {
  const retiredSide = retired ? getOppositeSide(getSide(match, winnerId)) : null;
  const { winner, error } = judgeScore(sets, { allowMatchTiebreak, retiredSide });
  if (error) throw createScoreRefusal(error);
  if (winnerId && getSide(match, winnerId) !== winner)
    throw createScoreRefusal('That score has the other player winning.');
  return getPlayerId(match, winner);
}

/** Returns the outcome fields to store on `match`, or refuses with 'invalid-score'. */
export function resolveOutcome(match, outcome, standings) {
  const { sets, retired, walkover, winnerId } = outcome;
  if ((retired || walkover || winnerId) && !match.playerIds.includes(winnerId))
    throw createScoreRefusal('Choose which of the two players won.');
  return {
    sets,
    retired,
    walkover,
    winnerId: walkover
      ? resolveWalkoverWinnerId(match, outcome)
      : resolveScoreWinnerId(match, outcome, isMatchTiebreakAllowed(match, standings)),
  };
}

export const hasSameOutcome = (match, { sets, retired, walkover, winnerId }) =>
  match.retired === retired &&
  match.walkover === walkover &&
  (winnerId === null || match.winnerId === winnerId) &&
  match.sets.length === sets.length &&
  sets.every((set, setIndex) => SET_FIELDS.every((field) => set[field] === match.sets[setIndex][field]));

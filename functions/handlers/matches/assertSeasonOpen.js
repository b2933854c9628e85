import { Refusal } from '../../domain/refusal.js';
import { getSeasonRefusalReason } from '../../domain/seasons.js';

export function assertSeasonOpen({ arena, now }, { season }) {
  const reason = getSeasonRefusalReason(season, arena.timezone, now);
  if (reason) throw new Refusal(reason);
}

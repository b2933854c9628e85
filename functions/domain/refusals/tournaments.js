import { findDrawSize, getMinEntryCount } from '../draw.js';
import { MAX_CURRENT_TOURNAMENT_COUNT } from '../tournaments.js';

function describeTooFewEntries({ entryCount, drawSize }) {
  const smallerSize = findDrawSize(entryCount);
  const remedy = smallerSize ? `Use a draw of ${smallerSize}` : 'Move the entry deadline';
  return `A draw of ${drawSize} needs at least ${getMinEntryCount(drawSize)} entries, and this one has ${entryCount}. ${remedy}, or cancel the tournament.`;
}

export const tournamentsRefusals = {
  'tournament-limit': `An arena can have at most ${MAX_CURRENT_TOURNAMENT_COUNT} tournaments open or under way. Finish or cancel one first.`,
  'tournament-cancelled': 'This tournament was cancelled.',
  'tournament-finished': 'This tournament has finished.',
  'tournament-drawn': 'The draw has already been made.',
  'entry-deadline-passed': 'That entry deadline has already passed. Pick a later one.',
  'entries-closed': 'Entries have closed.',
  'entries-open': 'Entries are still open. Close them before making the draw.',
  'entry-wrong-class': 'Only players of this tournament’s class can enter.',
  'entrants-outside-class': 'Players from outside that class have already entered.',
  'draw-full': 'The draw is full. A place comes free if someone withdraws.',
  'too-few-entries': describeTooFewEntries,
  'too-many-entries': ({ entryCount, drawSize }) =>
    `${entryCount} players have entered, which is too many for a draw of ${drawSize}.`,
  'later-match-played':
    'The winner has already played a later round. Void that match first to change the winner.',
  'fixture-replaced': 'This match was voided and is no longer in the bracket. Open the tournament to go on.',
};

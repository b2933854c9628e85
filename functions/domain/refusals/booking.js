import { MAX_HELD_BOOKING_COUNT, MAX_WATCH_COUNT } from '../allowance.js';
import { MAX_BLOCK_COUNT } from '../blocks.js';
import { BOOKING_WINDOW_DAYS } from '../slots.js';
import { formatCount } from '../text.js';

export const bookingRefusals = {
  'slot-taken': 'Slot just taken.',
  'slot-outside-hours': 'That time isn’t one of the arena’s slots. Pick another.',
  'slot-started': 'That slot has already started.',
  'slot-beyond-window': `Courts can be booked up to ${BOOKING_WINDOW_DAYS} days ahead.`,
  'slot-blocked': ({ blockReason }) => `The arena has blocked that slot: ${blockReason}`,
  'court-unavailable': 'That court isn’t open for booking.',
  'no-free-court': 'No court is free at that time any more. Pick another time.',
  'booking-limit': `You already hold ${MAX_HELD_BOOKING_COUNT} bookings, which is the limit. Cancel one to book another.`,
  'players-at-booking-limit': `You both already hold ${MAX_HELD_BOOKING_COUNT} bookings, which is the limit. Cancel one, or agree a time later.`,
  'booking-over': 'That booking has ended or was cancelled.',
  'link-needs-accepted-challenge':
    'A booking can only be linked to an accepted challenge that is still to be played.',
  'link-exists': 'You’ve already linked a booking to this challenge.',
  'link-after-deadline': 'That slot ends after the challenge’s deadline. Pick an earlier one.',
  'watch-limit': `You can watch up to ${MAX_WATCH_COUNT} slots. Stop watching one in My bookings first.`,
  'watch-slot-free': 'That slot isn’t booked any more.',
  'watch-own-booking': 'That booking is already yours.',
  'bookings-affected': ({ bookings }) => `This cancels ${formatCount(bookings.length, 'booking')}.`,
  'block-ended': 'That time has already passed. Pick a later one.',
  'block-limit': `An arena can have at most ${MAX_BLOCK_COUNT} blocks ahead. Remove one first.`,
  'court-has-bookings': ({ bookingCount }) =>
    `This court has ${formatCount(bookingCount, 'upcoming booking')}. Close it for booking first, which tells the players.`,
  'court-has-blocks': ({ blockCount }) =>
    `This court is in ${formatCount(blockCount, 'upcoming block')}. Remove ${blockCount === 1 ? 'it' : 'them'} first.`,
};

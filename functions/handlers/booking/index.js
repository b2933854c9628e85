import { createBlock, removeBlock } from './blocks.js';
import { cancelBookingAsOrganizer, cancelOwnBooking } from './cancelBooking.js';
import { deleteCourt, saveCourt } from './courts.js';
import { createBooking } from './createBooking.js';
import { linkBooking } from './linkBooking.js';
import { setHours } from './setHours.js';
import { unwatchSlot, watchSlot } from './watches.js';

export const bookingHandlers = {
  commands: {
    createBooking,
    'booking.cancel': cancelOwnBooking,
    'booking.link': linkBooking,
    'booking.watch': watchSlot,
    'booking.unwatch': unwatchSlot,
    'booking.cancelAsOrganizer': cancelBookingAsOrganizer,
    'booking.createBlock': createBlock,
    'booking.removeBlock': removeBlock,
    'booking.saveCourt': saveCourt,
    'booking.deleteCourt': deleteCourt,
    'booking.setHours': setHours,
  },
};

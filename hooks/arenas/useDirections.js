import { useToast } from '../../context/ToastContext.js';
import { openDirections } from '../../device/directions.js';

/** Returns a function that opens the maps app with directions to an arena. */
export function useDirections() {
  const showToast = useToast();
  return (arena) => openDirections(arena).catch(() => showToast('No maps app could be opened.'));
}

import { tw } from '../constants/tw.js';
import { useMember } from '../context/AccountContext.js';
import { useIsOffline } from '../context/ConnectivityContext.js';
import { getLocalDate } from '../functions/domain/time.js';
import { formatDayAndMonth, formatTime } from '../functions/domain/timeLabels.js';
import { Notice } from './Notice.jsx';
import { Touchable } from './Touchable.jsx';

/** States the age of the data of `queries` while the device is offline or their refresh has failed. */
export function StaleDataBanner({ queries }) {
  const isOffline = useIsOffline();
  const timezone = useMember()?.timezone;
  const loadedQueries = queries.filter((query) => query.updatedAt > 0);
  const failedQueries = loadedQueries.filter((query) => query.error);
  const staleQueries = isOffline ? loadedQueries : failedQueries;
  if (staleQueries.length === 0) return null;

  const updatedAt = Math.min(...staleQueries.map((query) => query.updatedAt));
  const timeLabel = `${formatTime(updatedAt, timezone)} on ${formatDayAndMonth(getLocalDate(updatedAt, timezone))}`;
  if (isOffline)
    return (
      <Notice
        tone="warning"
        icon="cloud-offline"
        message={`Offline, updated at ${timeLabel}`}
        style={tw`mx-5 mt-4`}
      />
    );
  return (
    <Touchable style={tw`mx-5 mt-4`} onPress={() => failedQueries.forEach((query) => query.refetch())}>
      <Notice
        tone="warning"
        icon="refresh"
        message={`Couldn’t refresh since ${timeLabel}. Tap to try again.`}
      />
    </Touchable>
  );
}

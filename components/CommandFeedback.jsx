import { useIsOffline } from '../context/ConnectivityContext.js';
import { describeRefusal } from '../functions/domain/refusals/index.js';
import { Notice } from './Notice.jsx';

/** Explains that writes are disabled offline, or why the most recent of `commands` was refused. */
export function CommandFeedback({ commands }) {
  const isOffline = useIsOffline();
  if (isOffline) return <Notice icon="cloud-offline" message={describeRefusal({ reason: 'offline' })} />;
  const [latestCommand] = [...commands].sort((first, second) => second.submittedAt - first.submittedAt);
  return latestCommand?.error ? <Notice tone="error" message={describeRefusal(latestCommand.error)} /> : null;
}

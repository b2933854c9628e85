import { MissingMatch } from '../../../components/matches/MissingMatch.jsx';
import { Page } from '../../../components/Page.jsx';
import { QueryView } from '../../../components/QueryView.jsx';
import { useResultTarget } from '../../../hooks/matches/useResultTarget.js';
import { ResultEntryForm } from './ResultEntryForm.jsx';

/** Takes a `challengeId`, a fixture's `matchId`, a friendly's `opponentId`, or `matchId` with `mode: 'correct'`. */
export function ResultEntryScreen({ navigation, route }) {
  const { mode, ...ids } = route.params;
  const target = useResultTarget(ids);
  const isLoaded = target.queries.every((query) => query.data !== undefined);
  if (isLoaded && target.match)
    return <ResultEntryForm key={target.match.id} target={target} isCorrection={mode === 'correct'} />;

  return (
    <Page title="Post result" queries={target.queries}>
      <QueryView queries={target.queries}>
        {() => <MissingMatch onOpenPlay={() => navigation.popTo('Tabs', { screen: 'Play' })} />}
      </QueryView>
    </Page>
  );
}

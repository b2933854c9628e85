import { useMember } from '../../context/AccountContext.js';
import { areEntriesOpen, isEntered } from '../../functions/domain/tournaments.js';
import { EmptyState } from '../EmptyState.jsx';
import { LoadMoreButton } from '../LoadMoreButton.jsx';
import { QueryView } from '../QueryView.jsx';
import { Section } from '../Section.jsx';
import { TournamentRow } from './TournamentRow.jsx';

const SECTION_TITLES = {
  mine: 'My tournaments',
  open: 'Open for entries',
  closed: 'Entries closed',
  running: 'Under way',
};

function getSectionKey(tournament, entrantId, now) {
  if (isEntered(tournament, entrantId)) return 'mine';
  if (areEntriesOpen(tournament, now)) return 'open';
  return tournament.status === 'open' ? 'closed' : 'running';
}

function listSections({ currentQuery, pastQuery }, entrantId, now) {
  const current = [...currentQuery.data].sort((first, second) => first.entryDeadline - second.entryDeadline);
  const past = pastQuery.data.filter((tournament) => !current.some(({ id }) => id === tournament.id));
  const currentSections = Object.entries(SECTION_TITLES).map(([sectionKey, title]) => ({
    title,
    rows: current.filter((tournament) => getSectionKey(tournament, entrantId, now) === sectionKey),
  }));
  return [...currentSections, { title: 'Past', rows: past }].filter(({ rows }) => rows.length > 0);
}

/**
 * `tournaments` is the result of `useTournaments`, and `onOpen` receives a tournament id.
 * With `isManaging`, the viewer's own entries get no section.
 */
export function TournamentList({ tournaments, now, isManaging = false, onOpen }) {
  const { userId, isOrganizer } = useMember();

  function renderSections() {
    const sections = listSections(tournaments, isManaging ? null : userId, now);
    if (sections.length === 0) {
      const message = isOrganizer
        ? 'Create one, and your members can enter it.'
        : 'When your organizer opens one, you can enter it here.';
      return <EmptyState icon="trophy-outline" title="No tournaments yet" message={message} />;
    }
    return (
      <>
        {sections.map(({ title, rows }) => (
          <Section key={title} title={title}>
            {rows.map((tournament) => (
              <TournamentRow
                key={tournament.id}
                tournament={tournament}
                now={now}
                onPress={() => onOpen(tournament.id)}
              />
            ))}
          </Section>
        ))}
        <LoadMoreButton pagedQuery={tournaments.pastQuery} />
      </>
    );
  }

  return <QueryView queries={tournaments.queries}>{renderSections}</QueryView>;
}

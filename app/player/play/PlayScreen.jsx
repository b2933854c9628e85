import { useState } from 'react';
import { Button } from '../../../components/Button.jsx';
import { AgendaRow } from '../../../components/challenges/AgendaRow.jsx';
import { ClosedChallengeRow } from '../../../components/challenges/ClosedChallengeRow.jsx';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { Page } from '../../../components/Page.jsx';
import { QueryView } from '../../../components/QueryView.jsx';
import { Section } from '../../../components/Section.jsx';
import { SegmentedTabs } from '../../../components/SegmentedTabs.jsx';
import { TournamentList } from '../../../components/tournaments/TournamentList.jsx';
import { useMember } from '../../../context/AccountContext.js';
import { useAgenda } from '../../../hooks/home/useAgenda.js';
import { useRecentChallenges } from '../../../hooks/matches/useChallenges.js';
import { useTournaments } from '../../../hooks/tournaments/useTournaments.js';
import { useNow } from '../../../hooks/useNow.js';
import { requiresAction } from '../../../utils/agenda.js';

const VIEW_LABELS = { challenges: 'Challenges', matches: 'Matches', tournaments: 'Tournaments' };

const AGENDA_SECTIONS = [
  { view: 'challenges', title: 'Incoming', kinds: ['incoming'] },
  { view: 'challenges', title: 'Outgoing', kinds: ['outgoing'] },
  { view: 'matches', title: 'Matches to report', kinds: ['report', 'fixture'] },
  { view: 'matches', title: 'Results to check', kinds: ['review'] },
  { view: 'matches', title: 'Waiting for others', kinds: ['waiting'] },
];

function listSections(agendaItems, view) {
  return AGENDA_SECTIONS.filter((section) => section.view === view).map(({ title, kinds }) => ({
    title,
    items: agendaItems.filter(({ kind }) => kinds.includes(kind)),
  }));
}

function listViewOptions(agendaItems) {
  return Object.entries(VIEW_LABELS).map(([view, label]) => {
    const actionCount = listSections(agendaItems, view).flatMap(({ items }) =>
      items.filter(requiresAction),
    ).length;
    return { value: view, label: actionCount > 0 ? `${label}\u00a0${actionCount}` : label };
  });
}

function AgendaSections({ sections, now, emptyState, navigation }) {
  const filledSections = sections.filter(({ items }) => items.length > 0);
  if (filledSections.length === 0) return emptyState;
  return filledSections.map(({ title, items }) => (
    <Section key={title} title={title}>
      {items.map((item) => (
        <AgendaRow
          key={item.id}
          item={item}
          now={now}
          onPress={() => navigation.navigate(item.route, item.params)}
        />
      ))}
    </Section>
  ));
}

export function PlayScreen({ navigation }) {
  const { userId, arena, isOrganizer } = useMember();
  const now = useNow();
  const [view, setView] = useState('challenges');
  const agenda = useAgenda();
  const recentQuery = useRecentChallenges();
  const tournaments = useTournaments();
  const sections = listSections(agenda.items, view);

  const renderChallenges = () => (
    <>
      <AgendaSections
        sections={[
          ...sections,
          { title: 'Accepted', items: agenda.items.filter(({ kind }) => kind === 'report') },
        ]}
        now={now}
        navigation={navigation}
        emptyState={
          <EmptyState
            icon="podium-outline"
            title="No open challenges"
            message="Beat the player directly above you to take their place."
            actionLabel="See my ladder"
            onAction={() => navigation.navigate('Rankings', { view: 'class' })}
          />
        }
      />
      <QueryView queries={[recentQuery]} skeletonRowCount={2}>
        {() =>
          recentQuery.data.length > 0 && (
            <Section title="Earlier">
              {recentQuery.data.map((challenge) => (
                <ClosedChallengeRow
                  key={challenge.id}
                  challenge={challenge}
                  now={now}
                  onPress={() => navigation.navigate('ChallengeDetail', { challengeId: challenge.id })}
                />
              ))}
            </Section>
          )
        }
      </QueryView>
    </>
  );

  const renderMatches = () => (
    <>
      <AgendaSections
        sections={sections}
        now={now}
        navigation={navigation}
        emptyState={
          <EmptyState
            icon="tennisball-outline"
            title="No matches to report"
            message="Accepted challenges and tournament matches show here. Send a friendly’s score from your opponent’s profile."
          />
        }
      />
      <Button
        variant="secondary"
        label="My match history"
        onPress={() => navigation.navigate('PlayerProfile', { userId })}
      />
    </>
  );

  return (
    <Page
      eyebrow={arena.name}
      title="Let’s"
      accent="play"
      headerContent={
        <SegmentedTabs options={listViewOptions(agenda.items)} value={view} onChange={setView} />
      }
      queries={[...agenda.queries, recentQuery, ...tournaments.queries]}
    >
      {view === 'challenges' && <QueryView queries={agenda.queries}>{renderChallenges}</QueryView>}
      {view === 'matches' && <QueryView queries={agenda.queries}>{renderMatches}</QueryView>}
      {view === 'tournaments' && (
        <>
          <TournamentList
            tournaments={tournaments}
            now={now}
            onOpen={(tournamentId) => navigation.navigate('TournamentDetail', { tournamentId })}
          />
          {isOrganizer && (
            <Button
              variant="secondary"
              icon="add"
              label="New tournament"
              onPress={() => navigation.navigate('TournamentForm')}
            />
          )}
        </>
      )}
    </Page>
  );
}

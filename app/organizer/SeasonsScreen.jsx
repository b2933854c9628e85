import { useState } from 'react';
import { Button } from '../../components/Button.jsx';
import { ListRow } from '../../components/ListRow.jsx';
import { Notice } from '../../components/Notice.jsx';
import { Page } from '../../components/Page.jsx';
import { QueryView } from '../../components/QueryView.jsx';
import { Section } from '../../components/Section.jsx';
import { SeasonCard } from '../../components/standings/SeasonCard.jsx';
import { useSeasonPrompt, useSeasons } from '../../hooks/standings/useSeasons.js';
import { useToday } from '../../hooks/useToday.js';
import { formatSeasonDates, formatSeasonProgress } from '../../utils/standingsLabels.js';
import { CloseSeasonSheet } from './CloseSeasonSheet.jsx';
import { StartSeasonSheet } from './StartSeasonSheet.jsx';

export function SeasonsScreen({ navigation }) {
  const seasonsQuery = useSeasons();
  const prompt = useSeasonPrompt();
  const today = useToday();
  const [selectedSeason, setSelectedSeason] = useState(null);
  const closeSheet = () => setSelectedSeason(null);
  const listSeasons = (status) => seasonsQuery.data.filter((season) => season.status === status);

  const renderCard = (season, pill, actionLabel) => (
    <SeasonCard
      key={season.id}
      season={season}
      pill={pill}
      actionLabel={actionLabel}
      onAction={() => setSelectedSeason(season)}
      onEdit={() => navigation.navigate('SeasonForm', { seasonId: season.id })}
    />
  );

  function renderSeasons() {
    const [activeSeason] = listSeasons('active');
    const closedSeasons = listSeasons('closed');
    const activePill = activeSeason && {
      label: formatSeasonProgress(activeSeason, today),
      tone: today > activeSeason.endDate ? 'yellow' : 'green',
    };
    return (
      <>
        {prompt && <Notice tone="warning" message={`${prompt.title}. ${prompt.message}`} />}
        {activeSeason && renderCard(activeSeason, activePill, 'Close')}
        {listSeasons('upcoming')
          .reverse()
          .map((season) =>
            renderCard(season, { label: 'Upcoming', tone: 'gray' }, activeSeason ? null : 'Start'),
          )}
        {closedSeasons.length > 0 && (
          <Section title="Closed">
            {closedSeasons.map((season) => (
              <ListRow
                key={season.id}
                icon="trophy"
                title={season.name}
                subtitle={formatSeasonDates(season)}
                onPress={() => navigation.navigate('SeasonStandings', { seasonId: season.id })}
              />
            ))}
          </Section>
        )}
      </>
    );
  }

  return (
    <Page
      eyebrow="Organizer"
      title="Seasons"
      queries={[seasonsQuery]}
      footer={<Button icon="add" label="Add a season" onPress={() => navigation.navigate('SeasonForm')} />}
    >
      <QueryView queries={[seasonsQuery]}>{renderSeasons}</QueryView>
      {selectedSeason?.status === 'active' && (
        <CloseSeasonSheet season={selectedSeason} onClose={closeSheet} />
      )}
      {selectedSeason?.status === 'upcoming' && (
        <StartSeasonSheet season={selectedSeason} onClose={closeSheet} />
      )}
    </Page>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { ButtonRow } from '../../../components/ButtonRow.jsx';
import { ListRow } from '../../../components/ListRow.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { QueryView } from '../../../components/QueryView.jsx';
import { Section } from '../../../components/Section.jsx';
import { HeadToHeadCard } from '../../../components/standings/HeadToHeadCard.jsx';
import { PositionTiles } from '../../../components/standings/PositionTiles.jsx';
import { SeasonTrend } from '../../../components/standings/SeasonTrend.jsx';
import { useScrollProps } from '../../../components/useScrollProps.jsx';
import { tw } from '../../../constants/tw.js';
import { useMember } from '../../../context/AccountContext.js';
import { useChallengeEligibility } from '../../../hooks/matches/useChallenges.js';
import { useHeadToHead, useHeadToHeadMatches } from '../../../hooks/matches/useMatches.js';
import { useSeasonSummaries } from '../../../hooks/standings/useSeasons.js';
import { getChallengeAction } from '../../../utils/challengeAction.js';
import { formatAway } from '../../../utils/standingsLabels.js';
import { ChangeClassSheet } from '../../organizer/ChangeClassSheet.jsx';
import { ChallengeActionButton } from './ChallengeActionButton.jsx';

function AwayRow({ entry: { userId, classId, away }, title }) {
  const navigation = useNavigation();
  if (!classId && !away) return null;
  return (
    <ListRow
      icon="airplane"
      stripe={away ? 'yellow' : undefined}
      title={away ? formatAway(away) : title}
      subtitle={away ? 'Come back, or change the date' : 'Pause challenges for a while'}
      onPress={() => navigation.navigate('Away', { userId })}
    />
  );
}

function OrganizerActions({ entry, isViewer }) {
  const [isChangingClass, setIsChangingClass] = useState(false);
  return (
    <Section title="Organizer">
      <ListRow icon="swap-vertical" title="Change class" onPress={() => setIsChangingClass(true)} />
      {!isViewer && <AwayRow entry={entry} title="Set away" />}
      {isChangingClass && (
        <ChangeClassSheet userId={entry.userId} onClose={() => setIsChangingClass(false)} />
      )}
    </Section>
  );
}

export function ProfileOverview({ entry }) {
  const navigation = useNavigation();
  const { userId, isOrganizer, standings, queries } = useMember();
  const isViewer = entry.userId === userId;
  const opponentId = isViewer ? null : entry.userId;
  const eligibility = useChallengeEligibility().data;
  const recordQuery = useHeadToHead(userId, opponentId);
  const matchesQuery = useHeadToHeadMatches(userId, opponentId);
  const summariesQuery = useSeasonSummaries(entry.userId);
  const recordQueries = [recordQuery, matchesQuery, summariesQuery];
  const scrollProps = useScrollProps([...queries, ...recordQueries]);
  const action = eligibility && getChallengeAction(eligibility, userId);

  const renderRecords = () => (
    <>
      {!isViewer && (
        <Section title="Head to head">
          <HeadToHeadCard
            opponentId={opponentId}
            record={recordQuery.data}
            matches={matchesQuery.data}
            onMatchPress={(matchId) => navigation.push('MatchDetail', { matchId })}
          />
        </Section>
      )}
      <Section title="Season trend">
        {summariesQuery.data.length > 0 ? (
          <SeasonTrend
            summaries={summariesQuery.data}
            onSeasonPress={(seasonId) => navigation.push('SeasonStandings', { seasonId })}
          />
        ) : (
          <Notice
            icon="analytics"
            message={`Season trend appears after ${isViewer ? 'your' : 'their'} first closed season.`}
          />
        )}
      </Section>
    </>
  );

  return (
    <ScrollView {...scrollProps}>
      <View style={tw`gap-3`}>
        <PositionTiles standings={standings} entry={entry} />
        {isViewer ? (
          <AwayRow entry={entry} title="Going away?" />
        ) : (
          <ButtonRow>
            {action?.opponentId === opponentId && <ChallengeActionButton action={action} />}
            <Button
              variant="secondary"
              label="Send a friendly’s score"
              onPress={() => navigation.navigate('ResultEntry', { opponentId })}
            />
          </ButtonRow>
        )}
        <QueryView queries={recordQueries}>{renderRecords}</QueryView>
        {isOrganizer && <OrganizerActions entry={entry} isViewer={isViewer} />}
      </View>
    </ScrollView>
  );
}

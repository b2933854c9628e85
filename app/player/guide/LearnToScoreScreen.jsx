import { useRef } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Button } from '../../../components/Button.jsx';
import { Card } from '../../../components/Card.jsx';
import { SwitchRow } from '../../../components/forms/SwitchRow.jsx';
import { NextServe } from '../../../components/guide/NextServe.jsx';
import { ScoreboardCard } from '../../../components/guide/ScoreboardCard.jsx';
import { IconButton } from '../../../components/IconButton.jsx';
import { Page } from '../../../components/Page.jsx';
import { Section } from '../../../components/Section.jsx';
import { tw } from '../../../constants/tw.js';
import { useScoreboard } from '../../../hooks/guide/useScoreboard.js';
import {
  hasDecidingSetStarted,
  INITIAL_SCOREBOARD,
  isMatchOver,
  PLAYERS,
} from '../../../utils/guide/scoreboard.js';
import { SCOREBOARD_PRESETS } from '../../../utils/guide/scoreboardPresets.js';
import { explainCall, getCall, PLAYER_NAMES } from '../../../utils/guide/scoreCalls.js';
import { preventScoreWrapping } from '../../../utils/guide/typography.js';

const PRESET_LABELS = {
  deuce: 'Deuce',
  fiveGamesAll: '5–5 in games',
  tiebreak: 'A tiebreak',
  oneSetAll: 'One set all',
};

export function LearnToScoreScreen() {
  const { scoreboard, format, canUndo, awardPoint, undoPoint, startFrom, updateFormat } = useScoreboard();
  const scrollRef = useRef(null);
  const isOver = isMatchOver(scoreboard);
  const isDecidingSetFixed = hasDecidingSetStarted(scoreboard);

  function loadScoreboard(startingScoreboard) {
    startFrom(startingScoreboard);
    scrollRef.current.scrollTo({ y: 0 });
  }

  const restartMatch = () => loadScoreboard(INITIAL_SCOREBOARD);

  const controls = (
    <View style={tw`flex-row items-center gap-2`}>
      {PLAYERS.map((player) => (
        <Button
          key={player}
          isCompact
          label={`Point ${PLAYER_NAMES[player]}`}
          disabled={isOver}
          onPress={() => awardPoint(player)}
          style={tw`flex-1 min-h-12`}
        />
      ))}
      <IconButton icon="arrow-undo" label="Undo last point" disabled={!canUndo} onPress={undoPoint} />
    </View>
  );

  return (
    <Page
      eyebrow="Best of three sets"
      title="Learn to"
      accent="score"
      headerAction={<IconButton isOnHeader icon="refresh" label="Start again" onPress={restartMatch} />}
      scrollRef={scrollRef}
      footer={controls}
    >
      <ScoreboardCard scoreboard={scoreboard} format={format} />
      <Card tone="green" role="status" aria-label="The call" aria-live="polite" style={tw`py-2.5`}>
        <AppText variant="title" tone="green">
          “{getCall(scoreboard, format)}”
        </AppText>
        <AppText tone="secondary" style={tw`min-h-10`}>
          {preventScoreWrapping(explainCall(scoreboard, format))}
        </AppText>
      </Card>
      {isOver ? (
        <Button label="New match" onPress={restartMatch} />
      ) : (
        <NextServe scoreboard={scoreboard} format={format} />
      )}
      <Section title="Jump to">
        <View style={tw`flex-row flex-wrap gap-2.5`}>
          {Object.entries(PRESET_LABELS).map(([preset, label]) => (
            <Button
              key={preset}
              isCompact
              variant="secondary"
              label={label}
              onPress={() => loadScoreboard(SCOREBOARD_PRESETS[preset])}
              style={tw`grow w-2/5`}
            />
          ))}
        </View>
      </Section>
      <Section title="Shorter formats">
        <SwitchRow
          label="No-ad scoring"
          hint="One point settles deuce"
          value={format.isNoAd}
          onChange={(isNoAd) => updateFormat({ isNoAd })}
        />
        <SwitchRow
          label="Match tiebreak"
          hint={
            isDecidingSetFixed
              ? 'Can’t change once the third set has begun'
              : 'Ten points in place of a third set'
          }
          value={format.hasMatchTiebreak}
          disabled={isDecidingSetFixed}
          onChange={(hasMatchTiebreak) => updateFormat({ hasMatchTiebreak })}
        />
      </Section>
    </Page>
  );
}

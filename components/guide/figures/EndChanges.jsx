import { Circle, Rect } from 'react-native-svg';
import { listEndSpans } from '../../../utils/guide/endSpans.js';
import { CHANGEOVER_SECONDS, getBreakAfterGame } from '../../../utils/guide/orderOfPlay.js';
import { Canvas } from './parts/Canvas.jsx';
import { COLORS } from './parts/colors.js';
import { Label, MutedLabel } from './parts/Label.jsx';
import { BoxLabel, Group } from './parts/markers.jsx';

const NEXT_SET_GAME_COUNT = 5;
const SPAN_GAP = 4.5;

const EXAMPLES = [
  [6, 3],
  [6, 4],
  [7, 6],
].map(([games, opponentGames]) => {
  const gameCount = games + opponentGames;
  const { changesEnds } = getBreakAfterGame(gameCount, { isSetOver: true });
  const firstSet = listEndSpans(gameCount, { areEndsSwapped: false });
  const areEndsSwapped = firstSet.at(-1).areEndsSwapped !== changesEnds;
  return {
    title: `A ${games}–${opponentGames} set: ${gameCount} games`,
    instruction: changesEnds ? 'change ends' : 'same ends',
    firstSet,
    nextSet: listEndSpans(NEXT_SET_GAME_COUNT, { areEndsSwapped }),
  };
});

const DESCRIPTION =
  `Players change ends after games 1, 3, 5 and so on of every set, with a ${CHANGEOVER_SECONDS}-second ` +
  `rest except after game 1. ${EXAMPLES.map(({ title, instruction }) => `${title}, then ${instruction}.`).join(' ')}`;

const getEndColor = (areEndsSwapped) => (areEndsSwapped ? COLORS.court : COLORS.line);
const formatSpan = ({ firstGame, lastGame }) =>
  firstGame === lastGame ? `${firstGame}` : `${firstGame}, ${lastGame}`;
const getSpanWidth = (span) => 11 + formatSpan(span).length * 4.8;

function RestMarker({ x, y }) {
  return <Circle cx={x} cy={y} r={3} fill={COLORS.ball} />;
}

function SpanRow({ x, y, spans }) {
  return spans.map((span, index) => {
    const left = spans.slice(0, index).reduce((sum, previous) => sum + getSpanWidth(previous) + SPAN_GAP, x);
    const width = getSpanWidth(span);
    return (
      <Group key={span.firstGame} x={left} y={y}>
        <BoxLabel
          x={width / 2}
          y={0}
          width={width}
          height={22}
          text={formatSpan(span)}
          fill={getEndColor(span.areEndsSwapped)}
          color={span.areEndsSwapped ? COLORS.text : COLORS.darkText}
        />
        {span.followsRest && <RestMarker x={-SPAN_GAP / 2} y={13} />}
      </Group>
    );
  });
}

export function EndChanges() {
  return (
    <Canvas height={362} description={DESCRIPTION}>
      <Rect x={14} y={14} width={12} height={12} rx={3} fill={getEndColor(false)} />
      <MutedLabel x={32} y={20} text="Games at one end" anchor="start" />
      <Rect
        x={152}
        y={14}
        width={12}
        height={12}
        rx={3}
        fill={getEndColor(true)}
        stroke={COLORS.legal}
        strokeWidth={0.6}
      />
      <MutedLabel x={170} y={20} text="At the other end" anchor="start" />
      <RestMarker x={20} y={39} />
      <MutedLabel x={32} y={39} text={`${CHANGEOVER_SECONDS}-second rest`} anchor="start" />
      {EXAMPLES.map(({ title, instruction, firstSet, nextSet }, index) => (
        <Group key={title} x={8} y={56 + index * 102}>
          <Rect width={264} height={94} rx={7} fill={COLORS.net} />
          <Label x={10} y={16} text={title} anchor="start" weight="bold" />
          <SpanRow x={10} y={40} spans={firstSet} />
          <Label x={10} y={74} text={`Set break, ${instruction}:`} anchor="start" weight="regular" />
          <SpanRow x={168} y={74} spans={nextSet} />
        </Group>
      ))}
    </Canvas>
  );
}

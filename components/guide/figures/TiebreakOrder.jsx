import {
  getServingSide,
  getTiebreakServer,
  isTiebreakEndChange,
  TIEBREAK_POINTS_PER_END,
} from '../../../utils/guide/orderOfPlay.js';
import { Canvas } from './parts/Canvas.jsx';
import { COLORS, PLAYER_COLORS } from './parts/colors.js';
import { Label, MutedLabel } from './parts/Label.jsx';
import { BoxLabel, Group } from './parts/markers.jsx';

const POINT_COUNT = 13;
const ROW_HEIGHT = 108;

const POINTS = Array.from({ length: POINT_COUNT }, (_, index) => ({
  number: index + 1,
  server: getTiebreakServer('a', index),
  side: getServingSide(index),
  x: 31.25 + (index % TIEBREAK_POINTS_PER_END) * 43.5,
  y: 20 + Math.floor(index / TIEBREAK_POINTS_PER_END) * ROW_HEIGHT,
}));

function describePoint({ number, server, side }) {
  const serve = `Point ${number}: ${server.toUpperCase()} from the ${side}.`;
  return isTiebreakEndChange(number) ? `${serve} Change ends.` : serve;
}

const DESCRIPTION = `Who serves in a tiebreak between players A and B. ${POINTS.map(describePoint).join(' ')}`;

export function TiebreakOrder() {
  return (
    <Canvas height={306} description={DESCRIPTION}>
      {POINTS.map(({ number, server, side, x, y }) => (
        <Group key={number} y={y}>
          <MutedLabel x={x} y={0} text={number} />
          <BoxLabel
            x={x}
            y={25}
            width={38.5}
            height={30}
            text={server.toUpperCase()}
            fill={PLAYER_COLORS[server]}
            weight="bold"
            isLarge
          />
          <Label x={x} y={51} text={side} />
          {isTiebreakEndChange(number) && (
            <BoxLabel x={140} y={79} width={256} text="Change ends" fill={COLORS.net} color={COLORS.text} />
          )}
        </Group>
      ))}
      <MutedLabel
        x={64}
        y={261}
        text={'Point, server and side. A is the\nplayer whose turn it was to serve.'}
        anchor="start"
      />
    </Canvas>
  );
}

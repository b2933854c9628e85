import { Fragment } from 'react';
import { createCourtProjection, getServeLayout } from '../../../utils/guide/courtGeometry.js';
import { Canvas } from './parts/Canvas.jsx';
import { PLAYER_COLORS } from './parts/colors.js';
import { ServeCourt } from './parts/Court.jsx';
import { Label, MutedLabel } from './parts/Label.jsx';
import { Arrow } from './parts/lines.jsx';
import { CircleLabel, Group } from './parts/markers.jsx';

const DESCRIPTION =
  'The usual start of a doubles point. The server is behind the baseline, with their partner near the ' +
  'net on the other half. The receiver is diagonally opposite, with their partner on the service line. ' +
  'The teams serve alternate games and partners take turns, so each player serves once in four games.';

const PLAYER_RADIUS = 11;
const projection = createCourtProjection({ x: 140, y: 72, scale: 9.1 });
const serve = getServeLayout(projection, { side: 'right' });

const PLAYERS_IN_SERVING_ORDER = [
  { name: 'A1', team: 'a', role: 'Server', position: serve.server },
  { name: 'B1', team: 'b', role: 'Receiver', position: serve.receiver },
  { name: 'A2', team: 'a', role: 'Near the net', position: projection.toPoint(-3, -2.5) },
  { name: 'B2', team: 'b', role: 'On service line', position: projection.toPoint(6.2, 2.2) },
];

function Player({ player, x, y }) {
  return (
    <CircleLabel x={x} y={y} text={player.name} fill={PLAYER_COLORS[player.team]} radius={PLAYER_RADIUS} />
  );
}

export function DoublesPositions() {
  return (
    <Canvas height={288} description={DESCRIPTION}>
      <ServeCourt projection={projection} serve={serve} />
      <Label x={12} y={216} text="Who serves, all set long" anchor="start" weight="bold" />
      {PLAYERS_IN_SERVING_ORDER.map((player, index) => (
        <Fragment key={player.name}>
          <Player player={player} {...player.position} />
          <Group x={23 + (index % 2) * 136} y={152 + Math.floor(index / 2) * 28}>
            <Player player={player} x={0} y={0} />
            <Label x={17} y={0} text={player.role} anchor="start" weight="regular" />
          </Group>
          <Group x={36 + index * 69} y={244}>
            {index > 0 && <Arrow from={{ x: -52, y: 0 }} to={{ x: -19, y: 0 }} />}
            <Player player={player} x={0} y={0} />
            <MutedLabel x={0} y={24} text={`Game ${index + 1}`} />
          </Group>
        </Fragment>
      ))}
    </Canvas>
  );
}

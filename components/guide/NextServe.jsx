import { getOppositeSide } from '../../functions/domain/score.js';
import { createCourtProjection, getServeLayout } from '../../utils/guide/courtGeometry.js';
import { getNextServe } from '../../utils/guide/scoreboard.js';
import { describeEnds, describeNextServe, PLAYER_NAMES } from '../../utils/guide/scoreCalls.js';
import { Notice } from '../Notice.jsx';
import { Canvas, CANVAS_WIDTH } from './figures/parts/Canvas.jsx';
import { PLAYER_COLORS } from './figures/parts/colors.js';
import { Court, ServeCourt } from './figures/parts/Court.jsx';
import { Label } from './figures/parts/Label.jsx';
import { CircleLabel } from './figures/parts/markers.jsx';

const projection = createCourtProjection({ x: CANVAS_WIDTH / 2, y: 82, scale: 8.6 });

function PlayerMarker({ player, position }) {
  return <CircleLabel {...position} text={PLAYER_NAMES[player][0]} fill={PLAYER_COLORS[player]} />;
}

/** Who serves the next point, from which side, and from which end. */
export function NextServe({ scoreboard, format }) {
  const { server, side } = getNextServe(scoreboard, format);
  const playerAtLeftEnd = scoreboard.areEndsSwapped ? 'b' : 'a';
  const serve = getServeLayout(projection, {
    side: side ?? 'right',
    endSign: server === playerAtLeftEnd ? -1 : 1,
  });
  const description = describeNextServe(scoreboard, format);
  const changesEnds = scoreboard.lastPoint?.changesEnds;

  return (
    <>
      <Notice
        message={describeEnds(scoreboard)}
        tone={changesEnds ? 'warning' : 'info'}
        icon={changesEnds ? 'swap-horizontal' : 'location'}
      />
      <Canvas height={144} description={description}>
        <Label x={CANVAS_WIDTH / 2} y={16} text={description} weight="bold" />
        {side ? <ServeCourt projection={projection} serve={serve} /> : <Court projection={projection} />}
        <PlayerMarker player={server} position={serve.server} />
        <PlayerMarker player={getOppositeSide(server)} position={serve.receiver} />
      </Canvas>
    </>
  );
}

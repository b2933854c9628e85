import { Rect } from 'react-native-svg';
import { COURT, OFFSETS } from '../../../utils/guide/courtGeometry.js';
import { Canvas } from './parts/Canvas.jsx';
import { COLORS } from './parts/colors.js';
import { Label, MutedLabel } from './parts/Label.jsx';
import { CircleLabel, Group, Verdict } from './parts/markers.jsx';
import { createNetProjection, NetElevation } from './parts/NetElevation.jsx';

const DESCRIPTION =
  'The end of the net, and four rally shots that go on to land in. Off the singles stick: good. Off the ' +
  'net outside the stick, or off the post: lost in singles played with sticks, good in doubles. Around ' +
  'the post, at any height: good in both.';

const SINGLES_X = 150;
const DOUBLES_X = 218;
const BALL_HEIGHT = COURT.netPostHeight + 0.16;
const toPoint = createNetProjection({ centreX: -177, groundY: 100, scale: 61, direction: 1 });

// `isGoodInDoubles` is null for the singles stick, which is taken down for doubles.
const SHOTS = [
  {
    name: 'Singles stick',
    ball: toPoint(OFFSETS.singlesStick, BALL_HEIGHT),
    isGoodInSingles: true,
    isGoodInDoubles: null,
  },
  {
    name: 'Outer net',
    ball: toPoint((OFFSETS.singlesStick + OFFSETS.post) / 2, BALL_HEIGHT),
    isGoodInSingles: false,
    isGoodInDoubles: true,
  },
  { name: 'Post', ball: toPoint(OFFSETS.post, BALL_HEIGHT), isGoodInSingles: false, isGoodInDoubles: true },
  {
    name: 'Around the post',
    ball: toPoint(OFFSETS.post + 0.6, 0.45),
    isGoodInSingles: true,
    isGoodInDoubles: true,
  },
];

function Ruling({ x, isGood }) {
  if (isGood === null) return <MutedLabel x={x - 8} y={0} text="No stick" anchor="start" />;
  return <Verdict x={x} y={0} isLegal={isGood} text={isGood ? 'Good' : 'Lost'} />;
}

export function NetPost() {
  return (
    <Canvas height={306} description={DESCRIPTION}>
      <NetElevation toPoint={toPoint} innerOffset={3.1} />
      <MutedLabel x={toPoint(OFFSETS.singlesSideline).x} y={116} text="Singles line" />
      <MutedLabel x={toPoint(OFFSETS.doublesSideline).x} y={116} text="Doubles line" />
      {SHOTS.map(({ name, ball }, index) => (
        <CircleLabel key={name} {...ball} text={index + 1} fill={COLORS.ball} />
      ))}

      <Label x={14} y={148} text="If it lands in" anchor="start" weight="bold" />
      <Label x={SINGLES_X - 8} y={148} text="Singles" anchor="start" weight="bold" />
      <MutedLabel x={SINGLES_X - 8} y={163} text="with sticks" anchor="start" />
      <Label x={DOUBLES_X - 8} y={148} text="Doubles" anchor="start" weight="bold" />
      {SHOTS.map(({ name, isGoodInSingles, isGoodInDoubles }, index) => (
        <Group key={name} y={189 + index * 31}>
          <Rect x={10} y={-14} width={260} height={28} rx={7} fill={COLORS.panel} />
          <CircleLabel x={24} y={0} text={index + 1} fill={COLORS.ball} />
          <Label x={39} y={0} text={name} anchor="start" weight="regular" />
          <Ruling x={SINGLES_X} isGood={isGoodInSingles} />
          <Ruling x={DOUBLES_X} isGood={isGoodInDoubles} />
        </Group>
      ))}
    </Canvas>
  );
}

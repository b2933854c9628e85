import { AtTheNet } from './AtTheNet.jsx';
import { BallMarks } from './BallMarks.jsx';
import { CourtPlan } from './CourtPlan.jsx';
import { DoublesPositions } from './DoublesPositions.jsx';
import { Draw } from './Draw.jsx';
import { EndChanges } from './EndChanges.jsx';
import { FootFaults } from './FootFaults.jsx';
import { GameFlow } from './GameFlow.jsx';
import { Grips } from './Grips.jsx';
import { JuniorCourts } from './JuniorCourts.jsx';
import { LiveAreas } from './LiveAreas.jsx';
import { NetFront } from './NetFront.jsx';
import { NetPost } from './NetPost.jsx';
import { ServePositions } from './ServePositions.jsx';
import { Spin } from './Spin.jsx';
import { TiebreakOrder } from './TiebreakOrder.jsx';

/** Keyed by the id that an article names in `![caption](figure:id)`. */
export const FIGURES = {
  'court-plan': CourtPlan,
  'net-front': NetFront,
  'game-flow': GameFlow,
  'tiebreak-order': TiebreakOrder,
  'end-changes': EndChanges,
  'live-areas': LiveAreas,
  'ball-marks': BallMarks,
  'serve-positions': ServePositions,
  'foot-faults': FootFaults,
  'net-post': NetPost,
  'at-the-net': AtTheNet,
  'doubles-positions': DoublesPositions,
  grips: Grips,
  spin: Spin,
  'junior-courts': JuniorCourts,
  draw: Draw,
};

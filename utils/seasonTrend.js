import { formatOrdinal } from '../functions/domain/text.js';

export const TREND_SECTION_COUNT = 2;

/** Returns the whole percentage of matches won, or null if none was played. */
export const getWinRate = ({ wins, losses }) =>
  wins + losses === 0 ? null : Math.round((100 * wins) / (wins + losses));

// The chart has no inverted axis, so a position is plotted as its distance from the bottom of the axis.
function createPositionScale(positions) {
  const maxValue = Math.ceil(Math.max(1, ...positions) / TREND_SECTION_COUNT) * TREND_SECTION_COUNT;
  const invertValue = (value) => maxValue + 1 - value;
  return { maxValue, toValue: invertValue, formatValue: (value) => formatOrdinal(invertValue(value)) };
}

const createPercentScale = () => ({
  maxValue: 100,
  toValue: (percentage) => percentage,
  formatValue: (value) => `${value}%`,
});

const METRICS = {
  overall: { getFigure: (summary) => summary.finalOverallPos, createScale: createPositionScale },
  class: { getFigure: (summary) => summary.finalClassPos, createScale: createPositionScale },
  winRate: { getFigure: getWinRate, createScale: createPercentScale },
};

/**
 * Returns `{ points: [{ seasonName, value, label }], maxValue, formatValue }` for `metric`, oldest season first.
 * A season without that figure has no point.
 */
export function createTrendSeries(summaries, metric) {
  const { getFigure, createScale } = METRICS[metric];
  const plottedSummaries = summaries
    .filter((summary) => getFigure(summary) !== null)
    .sort((a, b) => a.closedAt - b.closedAt);
  const { maxValue, toValue, formatValue } = createScale(plottedSummaries.map(getFigure));
  const points = plottedSummaries.map((summary) => {
    const value = toValue(getFigure(summary));
    return { seasonName: summary.seasonName, value, label: formatValue(value) };
  });
  return { points, maxValue, formatValue };
}

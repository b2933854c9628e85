import { useState } from 'react';
import { tw } from '../../constants/tw.js';
import { formatOrdinal } from '../../functions/domain/text.js';
import { createTrendSeries, getWinRate } from '../../utils/seasonTrend.js';
import { formatRecord } from '../../utils/standingsLabels.js';
import { AppText } from '../AppText.jsx';
import { Card } from '../Card.jsx';
import { ChoiceField } from '../forms/ChoiceField.jsx';
import { ListRow } from '../ListRow.jsx';
import { Notice } from '../Notice.jsx';
import { TrendChart } from './TrendChart.jsx';

const METRIC_OPTIONS = [
  { value: 'overall', label: 'Overall', title: 'Final overall position' },
  {
    value: 'class',
    label: 'Class',
    title: 'Final class position',
    emptyMessage: 'No season finished in a class yet.',
  },
  {
    value: 'winRate',
    label: 'Win rate',
    title: 'Win rate',
    emptyMessage: 'No matches in a closed season yet.',
  },
];

function formatSummary(summary) {
  const { finalOverallPos, finalClassPos, className } = summary;
  const classText = finalClassPos ? ` · ${formatOrdinal(finalClassPos)} in ${className}` : '';
  const winRate = getWinRate(summary);
  const recordText = winRate === null ? 'No matches' : `${formatRecord(summary)} · ${winRate}% won`;
  return `${formatOrdinal(finalOverallPos)} overall${classText}\n${recordText}`;
}

/** The chart and the list of a player's `summaries`, of which there is at least one. */
export function SeasonTrend({ summaries, onSeasonPress }) {
  const [metric, setMetric] = useState('overall');
  const { title, emptyMessage } = METRIC_OPTIONS.find(({ value }) => value === metric);
  const series = createTrendSeries(summaries, metric);

  return (
    <>
      <ChoiceField options={METRIC_OPTIONS} value={metric} onChange={setMetric} />
      <Card style={tw`gap-2`}>
        <AppText weight="semibold">{title}</AppText>
        {series.points.length > 0 ? (
          <TrendChart key={metric} title={title} series={series} />
        ) : (
          <Notice message={emptyMessage} />
        )}
      </Card>
      {summaries.map((summary) => (
        <ListRow
          key={summary.seasonId}
          title={summary.seasonName}
          subtitle={formatSummary(summary)}
          onPress={() => onSeasonPress(summary.seasonId)}
        />
      ))}
    </>
  );
}

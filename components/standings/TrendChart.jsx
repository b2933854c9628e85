import { useState } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { FONT_FAMILIES } from '../../constants/fonts.js';
import { palette } from '../../constants/palette.js';
import { tw } from '../../constants/tw.js';
import { TREND_SECTION_COUNT } from '../../utils/seasonTrend.js';
import { AppText } from '../AppText.jsx';

const PLOT_HEIGHT = 120;
const AXIS_LABEL_WIDTH = 48;
const AXIS_LABEL_HEIGHT = 60;
const MIN_POINT_SPACING = 66;
const AXIS_TEXT_STYLE = { color: palette.gray[500], fontFamily: FONT_FAMILIES.regular, fontSize: 12 };

// Each figure is in its axis label, because the chart clips a label above a point at the top of the axis.
const toChartPoint = ({ seasonName, value, label }) => ({
  value,
  labelComponent: () => (
    <View style={tw`px-1 pt-0.5`}>
      <AppText variant="strong" tone="green" allowFontScaling={false} style={tw`text-center`}>
        {label}
      </AppText>
      <AppText
        variant="label"
        weight="regular"
        tone="muted"
        numberOfLines={2}
        allowFontScaling={false}
        style={tw`text-center`}
      >
        {seasonName}
      </AppText>
    </View>
  ),
});

/** Plots `series` from `createTrendSeries`. It scrolls horizontally when the seasons do not fit. */
export function TrendChart({ title, series: { points, maxValue, formatValue } }) {
  const [width, setWidth] = useState(0);
  const plotWidth = width - AXIS_LABEL_WIDTH;
  const visiblePointCount = Math.min(points.length, Math.floor(plotWidth / MIN_POINT_SPACING));
  const spacing = plotWidth / visiblePointCount;
  const description = points.map(({ seasonName, label }) => `${seasonName} ${label}`).join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={`${title}: ${description}`}
      style={{ minHeight: PLOT_HEIGHT + AXIS_LABEL_HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <LineChart
          data={points.map(toChartPoint)}
          width={plotWidth}
          height={PLOT_HEIGHT}
          maxValue={maxValue}
          noOfSections={TREND_SECTION_COUNT}
          formatYLabel={(label) => formatValue(Number(label))}
          spacing={spacing}
          initialSpacing={spacing / 2}
          endSpacing={-spacing / 2}
          scrollToEnd={points.length > visiblePointCount}
          scrollAnimation={false}
          color={palette.green[700]}
          thickness={3}
          dataPointsColor={palette.green[800]}
          dataPointsRadius={5}
          rulesColor={palette.gray[200]}
          rulesLength={plotWidth}
          xAxisLength={plotWidth}
          xAxisColor={palette.gray[300]}
          xAxisTextNumberOfLines={3}
          yAxisThickness={0}
          yAxisLabelWidth={AXIS_LABEL_WIDTH}
          yAxisTextStyle={AXIS_TEXT_STYLE}
        />
      )}
    </View>
  );
}

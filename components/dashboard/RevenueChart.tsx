import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { CurveType, LineChart } from 'react-native-gifted-charts';

import { useColors } from '@/context/ThemeContext';
import type { DailyRevenue } from '@/services/api/generated';

const PLOT_HEIGHT = 64;
// LineChart draws 10 points above its plot, and reserves space for axis labels below it.
const VISIBLE_HEIGHT = PLOT_HEIGHT + 14;
const EDGE_SPACING = 5;
// Keeps the line and the last point's dot inside the plot.
const MARGIN_FRACTION = 0.1;

/** Draws the running total of `days`. */
export function RevenueChart({ days }: { days: DailyRevenue[] }): ReactNode {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const totals = days.map((_, index) =>
    days.slice(0, index + 1).reduce((sum, day) => sum + day.amountMinor, 0),
  );
  // Refunds can make a running total negative, so the lowest one is the baseline.
  const baseline = Math.min(0, ...totals);
  const range = Math.max(...totals, 1) - baseline;
  const margin = range * MARGIN_FRACTION;
  const points = totals.map((total, index) => ({
    value: total - baseline + margin,
    hideDataPoint: index < totals.length - 1,
  }));

  return (
    <View
      aria-hidden
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      className="overflow-hidden"
      style={{ height: VISIBLE_HEIGHT, pointerEvents: 'none' }}
    >
      {width > 0 && (
        <LineChart
          data={points}
          width={width}
          height={PLOT_HEIGHT}
          maxValue={range + 2 * margin}
          initialSpacing={0}
          endSpacing={EDGE_SPACING}
          spacing={(width - EDGE_SPACING) / (points.length - 1)}
          yAxisLabelWidth={0}
          yAxisThickness={0}
          xAxisThickness={0}
          hideYAxisText
          hideRules
          disableScroll
          areaChart
          curved
          // The default cubic curve dips below the baseline before a steep rise.
          curveType={CurveType.QUADRATIC}
          thickness={2.5}
          color={colors.accent}
          dataPointsColor={colors.accent}
          dataPointsRadius={4}
          startFillColor={colors.accent}
          endFillColor={colors.accent}
          startOpacity={0.25}
          endOpacity={0}
        />
      )}
    </View>
  );
}

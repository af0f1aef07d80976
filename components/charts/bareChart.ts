/** Has the chart library draw the data alone. Axes and labels are the app's own, in its font and scale. */
export const BARE_CHART = {
  initialSpacing: 0,
  endSpacing: 0,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  xAxisThickness: 0,
  yAxisExtraHeight: 0,
  hideAxesAndRules: true,
  disableScroll: true,
};

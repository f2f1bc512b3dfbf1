/** The chart's view box and the edges of its plot area. */
export const CHART = { width: 350, height: 140, left: 46, top: 10, bottom: 117 };

const PLOT_WIDTH = CHART.width - CHART.left;
const PLOT_HEIGHT = CHART.bottom - CHART.top;
const MAX_BAR_WIDTH = 36;
const MIN_BAR_HEIGHT = 2;
const LABEL_CHARACTER_WIDTH = 7;
const LABEL_GAP = 24;

// The smallest round step of which two reach maxKg.
const getTickStepKg = (maxKg) => {
  const minStepKg = Math.max(maxKg / 2, 1);
  const magnitude = 10 ** Math.floor(Math.log10(minStepKg));
  return [1, 2, 3, 4, 5, 10]
    .map((factor) => factor * magnitude)
    .find((stepKg) => stepKg >= minStepKg);
};

/**
 * @typedef {object} ChartLayout
 * @property {{ kg: number, y: number }[]} ticks
 * @property {{ x: number, y: number, width: number, height: number }[]} rectangles
 * @property {{ text: string, x: number }[]} labels As many as fit without overlapping.
 */

/**
 * @param {{ label: string, kg: number }[]} bars
 * @returns {ChartLayout} Coordinates in the view box.
 */
export const getChartLayout = (bars) => {
  const tickStepKg = getTickStepKg(Math.max(0, ...bars.map((bar) => bar.kg)));
  const getHeight = (kg) => (kg / (2 * tickStepKg)) * PLOT_HEIGHT;

  const slotWidth = PLOT_WIDTH / bars.length;
  const width = Math.min(slotWidth * 0.78, MAX_BAR_WIDTH);
  const getCenterX = (index) => CHART.left + slotWidth * (index + 0.5);

  const labelWidth = Math.max(0, ...bars.map((bar) => bar.label.length)) * LABEL_CHARACTER_WIDTH;
  const labelInterval = Math.ceil((labelWidth + LABEL_GAP) / slotWidth);

  return {
    ticks: [0, tickStepKg, 2 * tickStepKg].map((kg) => ({ kg, y: CHART.bottom - getHeight(kg) })),
    rectangles: bars.map(({ kg }, index) => {
      const height = kg > 0 ? Math.max(getHeight(kg), MIN_BAR_HEIGHT) : 0;
      return { x: getCenterX(index) - width / 2, y: CHART.bottom - height, width, height };
    }),
    labels: bars
      .map((bar, index) => ({
        text: bar.label,
        x: Math.min(getCenterX(index), CHART.width - labelWidth / 2),
      }))
      .filter((_, index) => index % labelInterval === 0),
  };
};

import { fireEvent, render, screen } from '@testing-library/react-native';

import {
  AppText,
  BarChart,
  ErrorBoundary,
  PhotoThumbnail,
  ProgressBar,
  WeighingRow,
} from '../../../src/components';
import { getChartLayout } from '../../../src/components/charts/barChart/controller';

describe('WeighingRow', () => {
  it('shows every stored decimal of the net weight', () => {
    render(<WeighingRow number={1} grossKg={520.125} tareKg={20} netKg={500.125} />);

    expect(screen.getByText('500.125 kg')).toBeOnTheScreen();
  });
});

describe('PhotoThumbnail', () => {
  it.each([
    [{ uri: 'file:///photo.jpg' }, 'Scale photo'],
    [{ loading: true }, 'Loading photo'],
    [{ missing: true }, 'Photo not available'],
    [{}, 'No photo'],
  ])('labels %j as "%s"', (props, expectedLabel) => {
    render(<PhotoThumbnail {...props} />);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });
});

describe('ProgressBar', () => {
  it.each([
    [250, 1000, 25],
    [1050, 1000, 100],
    [0, 0, 0],
  ])('reports %d of %d as %d percent', (value, max, expectedPercent) => {
    render(<ProgressBar label="Net so far" value={value} max={max} />);

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: expectedPercent });
  });
});

describe('BarChart', () => {
  it('renders without bars', () => {
    render(<BarChart label="Net weight by hour" bars={[]} />);

    expect(screen.getByLabelText('Net weight by hour')).toBeOnTheScreen();
  });

  it('ends the axis at a round weight above the highest bar', () => {
    const { ticks } = getChartLayout([{ label: '10', kg: 3700 }]);

    expect(ticks.map((tick) => tick.kg)).toEqual([0, 2000, 4000]);
  });

  it('omits the labels that would overlap', () => {
    const bars = Array.from({ length: 12 }, (_, index) => ({ label: `${index + 1} Nov`, kg: 1 }));

    const { labels } = getChartLayout(bars);

    expect(labels.map((label) => label.text)).toEqual(['1 Nov', '4 Nov', '7 Nov', '10 Nov']);
  });
});

describe('ErrorBoundary', () => {
  afterEach(() => jest.restoreAllMocks());

  it('renders its children again after Retry', () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const Content = jest.fn(() => {
      throw new Error('Render failed');
    });
    render(
      <ErrorBoundary>
        <Content />
      </ErrorBoundary>,
    );
    Content.mockReturnValue(<AppText>History</AppText>);

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(screen.getByText('History')).toBeOnTheScreen();
  });
});

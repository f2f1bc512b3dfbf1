import { chooseReading } from '../../src/reading/engine/chooseReading.js';

const PHOTO_SIZE = { width: 1000, height: 800 };
const WEIGHT_ROW = {
  text: '520.0',
  x: 500,
  y: 200,
  width: 300,
  height: 100,
  angle: 0,
  score: 1,
  probability: 1,
};

const chooseAmong = (...overrides) =>
  chooseReading(
    overrides.map((override) => ({ ...WEIGHT_ROW, ...override })),
    PHOTO_SIZE,
  );

describe('chooseReading', () => {
  it('prefers the weight to a smaller tare row, with full confidence', () => {
    const reading = chooseAmong({ text: '35.0', y: 400, height: 50 }, {});

    expect(reading).toEqual({ displayText: '520.0', confidence: 1 });
  });

  it('prefers a certain row to a much taller doubtful one', () => {
    const reading = chooseAmong(
      { text: '80', y: 550, height: 400, score: 0.7, probability: 0.5 },
      {},
    );

    expect(reading.displayText).toBe('520.0');
  });

  it('prefers the top row of equal rows, where a price scale shows the weight', () => {
    expect(chooseAmong({ text: '1.20', y: 400, height: 104 }, {}).displayText).toBe('520.0');
  });

  it('is not confident when another row is about as tall', () => {
    expect(chooseAmong({}, { text: '1.20', y: 400, height: 90 }).confidence).toBe(0.6);
  });

  it('is not confident when the row reaches the side of the photo', () => {
    expect(chooseAmong({ x: 160 }).confidence).toBe(0.6);
  });

  it('is not confident about a single digit that is slightly uncertain', () => {
    expect(chooseAmong({ text: '8', probability: 0.97 }).confidence).toBeLessThan(0.8);
  });

  it('is not confident about a leading zero without a point, which suggests a missed point', () => {
    expect(chooseAmong({ text: '045' }).confidence).toBe(0.6);
  });

  it('refuses an error text instead of falling back to a smaller row', () => {
    const reading = chooseAmong({ text: 'xxx03' }, { text: '35.0', y: 400, height: 50 });

    expect(reading).toEqual({ displayText: null, confidence: 0 });
  });

  it('refuses a text with two points', () => {
    expect(chooseAmong({ text: '8.8.8' }).displayText).toBeNull();
  });
});

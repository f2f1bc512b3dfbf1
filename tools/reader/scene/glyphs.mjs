/** @typedef {number[][]} Polygon Points as [x, y]. */

// Segments are named a (top) to f clockwise, and g (middle).
const SEGMENTS_BY_CHARACTER = {
  0: 'abcdef',
  1: 'bc',
  2: 'abdeg',
  3: 'abcdg',
  4: 'bcfg',
  5: 'acdfg',
  6: 'acdefg',
  7: 'abc',
  8: 'abcdefg',
  9: 'abcdfg',
  ' ': '',
  '-': 'g',
  _: 'd',
  '^': 'a',
  A: 'abcefg',
  C: 'adef',
  E: 'adefg',
  F: 'aefg',
  H: 'bcefg',
  L: 'def',
  P: 'abefg',
  U: 'bcdef',
  c: 'deg',
  d: 'bcdeg',
  h: 'cefg',
  n: 'ceg',
  o: 'cdeg',
  r: 'eg',
  t: 'defg',
  u: 'cde',
};

/**
 * Picks the shape of a display's digits. Lengths are fractions of the digit height.
 * @param {import('./random.mjs').Random} random
 * @returns {object}
 */
export const pickGlyphStyle = (random) => {
  const width = random.chance(0.7) ? random.uniform(0.44, 0.62) : random.uniform(0.28, 0.78);
  const thickness = Math.min(random.logUniform(0.055, 0.22), width * 0.35);
  const spacing = width * random.logUniform(0.17, 0.8);
  const pointSize = Math.max(0.07, thickness * random.logUniform(0.7, 1.5));
  const isPointLowered = random.chance(pointSize > spacing ? 0.7 : 0.2);
  return {
    width,
    thickness,
    barThickness: Math.min(0.19, thickness * random.logUniform(0.8, 1.3)),
    spacing,
    slant: random.chance(0.2) ? random.normal(0.04) : random.uniform(0.03, 0.22),
    gap: random.chance(0.2) ? 0 : random.logUniform(0.005, 0.035),
    chamfer: random.pick([0, 1, random.uniform(0, 1.4), random.uniform(0.5, 1.4)]),
    cornerRatio: random.uniform(0.3, 0.5),
    waistNotch: random.uniform(0, 0.55),
    middle: random.uniform(0.47, 0.51),
    joint: random.chance(0.8) ? 'mitre' : random.pick(['longBars', 'longStems', 'openCorners']),
    isRounded: random.chance(0.25),
    variants: {
      6: random.chance(0.87) ? 'acdefg' : 'cdefg',
      7: random.chance(0.7) ? 'abc' : 'abcf',
      9: random.chance(0.85) ? 'abcdfg' : 'abcfg',
    },
    pointSize,
    pointShape: random.pick([
      'disc',
      'disc',
      'disc',
      'disc',
      'square',
      'square',
      'square',
      'comma',
    ]),
    pointPosition: random.uniform(0.35, 0.62),
    pointDrop: pointSize * (isPointLowered ? random.uniform(0.3, 1.3) : random.uniform(-0.1, 0.25)),
    pointSpacing: random.chance(!isPointLowered && pointSize > spacing ? 0.8 : 0.12)
      ? random.uniform(0.05, 0.22)
      : 0,
    isDotMatrix: width > 0.45 && random.chance(0.04),
    hasShortSign: random.chance(0.4),
    isFractionRaised: random.chance(0.15),
    cornerRadius: random.chance(0.18) ? width * random.uniform(0.25, 0.5) : 0,
    fractionScale: random.chance(0.1) ? random.uniform(0.55, 0.85) : 1,
  };
};

/**
 * @param {number} left
 * @param {number} top
 * @param {number} right
 * @param {number} bottom
 * @returns {Polygon}
 */
export const createRectangle = (left, top, right, bottom) => [
  [left, top],
  [right, top],
  [right, bottom],
  [left, bottom],
];

/**
 * @param {number} x
 * @param {number} y
 * @param {number} radius
 * @returns {Polygon}
 */
export const createDisc = (x, y, radius) =>
  Array.from({ length: 12 }, (_, index) => [
    x + radius * Math.cos((index * Math.PI) / 6),
    y + radius * Math.sin((index * Math.PI) / 6),
  ]);

const roundCorners = (polygon, radius) =>
  polygon.flatMap(([x, y], index) =>
    [polygon.at(index - 1), polygon[(index + 1) % polygon.length]].map(([nextX, nextY]) => {
      const ratio = Math.min(0.33, radius / Math.hypot(nextX - x, nextY - y));
      return [x + (nextX - x) * ratio, y + (nextY - y) * ratio];
    }),
  );

// Bends the segments around the cell's corners, as the curved typefaces of consumer LCDs do.
const bendCorners = (polygon, { width, cornerRadius }) =>
  polygon
    .flatMap(([x, y], index) => {
      const [nextX, nextY] = polygon[(index + 1) % polygon.length];
      return [0, 0.33, 0.67].map((ratio) => [x + (nextX - x) * ratio, y + (nextY - y) * ratio]);
    })
    .map(([x, y]) => {
      const offsetX = x - Math.min(Math.max(x, cornerRadius), width - cornerRadius);
      const offsetY = y - Math.min(Math.max(y, cornerRadius), 1 - cornerRadius);
      const distance = Math.hypot(offsetX, offsetY);
      const ratio = distance && 1 - Math.max(Math.abs(offsetX), Math.abs(offsetY)) / distance;
      return [x - offsetX * ratio, y - offsetY * ratio];
    });

const finishSegment = (polygon, style) => {
  if (style.cornerRadius > 0) return bendCorners(polygon, style);
  return style.isRounded ? roundCorners(polygon, style.thickness * 0.4) : polygon;
};

// Both builders return the top bar, the upper left stem and the middle bar. The rest are mirrored.
const createMitredSegments = (style) => {
  const { width, thickness, barThickness, gap, chamfer, cornerRatio, waistNotch } = style;
  const cornerX = chamfer * thickness * cornerRatio;
  const cornerY = chamfer * barThickness * cornerRatio;
  const completeBar = (leftEnd) => [
    ...leftEnd.map(([x, y]) => [x + gap, y]),
    ...leftEnd.map(([x, y]) => [width - x - gap, y]).reverse(),
  ];
  return {
    top: completeBar([
      [thickness, barThickness],
      [cornerX, cornerY],
      [chamfer * thickness, 0],
    ]),
    middle: completeBar([
      [thickness, 0.5 + barThickness / 2],
      [waistNotch * thickness, 0.5],
      [thickness, 0.5 - barThickness / 2],
    ]),
    stem: [
      [0, chamfer * barThickness + gap],
      [cornerX, cornerY + gap],
      [thickness, barThickness + gap],
      [thickness, 0.5 - barThickness / 2 - gap],
      [waistNotch * thickness, 0.5 - gap],
      [0, 0.5 - waistNotch * barThickness - gap],
    ],
  };
};

const createRectangularSegments = ({ width, thickness, barThickness, gap, joint }) => {
  const inset = thickness + gap;
  const topInset = joint === 'longBars' ? 0 : inset;
  return {
    top: createRectangle(topInset, 0, width - topInset, barThickness),
    middle: createRectangle(inset, 0.5 - barThickness / 2, width - inset, 0.5 + barThickness / 2),
    stem: createRectangle(0, joint === 'longStems' ? 0 : barThickness + gap, thickness, 0.5 - gap),
  };
};

/**
 * Builds the seven segments of one upright cell, whose top left corner is the origin.
 * @param {object} style
 * @param {string} character
 * @returns {{ polygon: Polygon, isLit: boolean, isBar: boolean }[]}
 */
export const createSegments = (style, character) => {
  const { top, middle, stem } =
    style.joint === 'mitre' ? createMitredSegments(style) : createRectangularSegments(style);
  const mirrorX = (polygon) => polygon.map(([x, y]) => [style.width - x, y]);
  const mirrorY = (polygon) => polygon.map(([x, y]) => [x, 1 - y]);
  const moveWaist = ([x, y]) => [x, y + (style.middle - 0.5) * (1 - Math.abs(2 * y - 1))];
  const polygons = {
    a: top,
    b: mirrorX(stem),
    c: mirrorX(mirrorY(stem)),
    d: mirrorY(top),
    e: mirrorY(stem),
    f: stem,
    g: middle,
  };
  const litNames = style.variants[character] ?? SEGMENTS_BY_CHARACTER[character];
  return Object.entries(polygons).map(([name, polygon]) => ({
    polygon: finishSegment(polygon, style).map(moveWaist),
    isLit: litNames.includes(name),
    isBar: 'adg'.includes(name),
  }));
};

/**
 * Builds the decimal point that follows a cell.
 * @param {object} style
 * @param {number} spacing The distance to the next cell.
 * @returns {Polygon}
 */
export const createPoint = (style, spacing) => {
  const radius = style.pointSize / 2;
  const x = style.width + Math.max(spacing * style.pointPosition, Math.min(radius, spacing / 2));
  const y = 1 - radius + style.pointDrop;
  if (style.pointShape === 'disc') return createDisc(x, y, radius * 1.1);
  if (style.pointShape === 'square')
    return createRectangle(x - radius, y - radius, x + radius, y + radius);
  return [
    [x - radius, y - radius],
    [x + radius, y - radius],
    [x + radius, y + radius],
    [x - radius, y + radius + 0.13],
    [x - radius * 0.4, y + radius],
    [x - radius, y + radius * 0.6],
  ];
};

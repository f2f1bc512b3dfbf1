import { BLACK, WHITE, mixColors, pickColor } from './color.mjs';

// Sensor response per channel. The weak channels saturate last, which makes overexposed cores
// yellow or white.
const RED = [1, 0.12, 0.1];
const LED_RESPONSES = [
  RED,
  RED,
  RED,
  RED,
  [1, 0.2, 0.08],
  [1, 0.5, 0.08],
  [0.12, 1, 0.2],
  [0.55, 1, 0.1],
  [0.1, 1, 0.65],
  [0.18, 0.45, 1],
  [0.85, 0.9, 1],
];
const BACKLIGHTS = [
  [150, 200, 255],
  [70, 120, 255],
  [165, 145, 255],
  [170, 220, 70],
  [90, 230, 130],
  [255, 170, 50],
  [235, 242, 250],
  [235, 242, 250],
  [120, 235, 240],
];
const REFLECTORS = [
  [165, 175, 155],
  [175, 180, 125],
  [170, 170, 170],
  [150, 170, 170],
  [215, 215, 210],
];

const pickEmissiveAppearance = (random) => {
  const response = random
    .pick(LED_RESPONSES)
    .map((value) => (value < 1 ? Math.min(1, value * random.logUniform(0.55, 1.6)) : 1));
  const isOverexposed = random.chance(0.5);
  const gain = isOverexposed ? random.logUniform(1.3, 9) : random.uniform(0.4, 1.3);
  const color = response.map((value) => value * 255);
  const filterColor = mixColors(BLACK, color, random.logUniform(0.01, isOverexposed ? 0.8 : 0.2));
  const windowColor = mixColors(filterColor, pickColor(random), random.logUniform(0.02, 0.75));
  return {
    windowColor,
    inkColor: mixColors(color, WHITE, random.uniform(0, 0.8)),
    unlitColor: random.pick([color, [190, 180, 160]]),
    unlitAlpha: random.chance(0.5) ? random.uniform(0.03, 0.26) * Math.min(gain, 2) : 0,
    // Hand shake, or a reflection in the cover glass.
    doubleImage: random.chance(0.12)
      ? { x: random.normal(0.05), y: random.normal(0.06), alpha: random.uniform(0.1, 0.5) }
      : null,
    emission: {
      response,
      gain: Math.min(gain, 1.8 / Math.min(...response)),
      spread: random.logUniform(0.008, 0.042),
      bloomGain: isOverexposed ? random.logUniform(0.25, 2.2) : random.uniform(0, 0.45) * gain,
      bloomSpread: random.logUniform(0.06, 0.3),
    },
  };
};

const pickLcdAppearance = (random) => {
  const isBacklit = random.chance(0.35);
  const baseColor = random
    .pick(isBacklit ? BACKLIGHTS : REFLECTORS)
    .map((value) => value + random.normal(9));
  const windowColor = mixColors(baseColor, BLACK, random.uniform(0, isBacklit ? 0.2 : 0.6));
  const darkColor =
    isBacklit && random.chance(0.5)
      ? windowColor.map((value) => (value / 255) ** 6 * 130)
      : BLACK.map(() => random.uniform(0, 22));
  const contrast = random.chance(0.3) ? random.uniform(0.25, 0.6) : random.uniform(0.6, 1);
  const inkColor = mixColors(windowColor, darkColor, contrast);
  return {
    windowColor,
    inkColor,
    unlitColor: inkColor,
    unlitAlpha: random.chance(0.3) ? random.uniform(0.02, 0.2) : 0,
    doubleImage:
      !isBacklit && random.chance(0.5)
        ? { x: random.normal(0.03), y: random.normal(0.035), alpha: random.uniform(0.1, 0.45) }
        : null,
  };
};

/**
 * Picks a display technology and its colours. `emission` is set for LED, VFD and negative LCD.
 * @param {import('./random.mjs').Random} random
 * @returns {object}
 */
export const pickAppearance = (random) =>
  random.chance(0.5) ? pickEmissiveAppearance(random) : pickLcdAppearance(random);

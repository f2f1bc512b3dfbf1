// Light and dirt between the display and the lens, drawn in row units.
import { BLACK, WHITE, formatColor, mixColors, pickColor } from './color.mjs';

const EXTENT = 40;

const drawLightBand = ({ context, random }, color, alpha) => {
  const softness = random.logUniform(0.01, 0.5);
  const width = random.logUniform(0.4, 12);
  context.save();
  context.translate(random.normal(1.2), random.normal(0.5));
  context.rotate(random.uniform(0, 2 * Math.PI));
  const gradient = context.createLinearGradient(0, 0, width, 0);
  gradient.addColorStop(0, formatColor(color, 0));
  gradient.addColorStop(softness, formatColor(color, alpha));
  gradient.addColorStop(1 - softness, formatColor(color, alpha));
  gradient.addColorStop(1, formatColor(color, 0));
  context.fillStyle = gradient;
  context.fillRect(0, -EXTENT, width, 2 * EXTENT);
  context.restore();
};

const drawGlare = ({ context, random }) => {
  const color = [255, random.uniform(235, 255), random.uniform(170, 255)];
  const peak = random.uniform(0.4, 1);
  const radius = random.logUniform(0.5, 2.5);
  context.save();
  context.translate(random.normal(1.1), random.normal(0.7));
  context.scale(radius * random.logUniform(0.7, 1.6), radius);
  const gradient = context.createRadialGradient(0, 0, 0, 0, 0, 1);
  gradient.addColorStop(0.05, formatColor(WHITE, peak));
  gradient.addColorStop(0.22, formatColor(color, peak * 0.55));
  gradient.addColorStop(0.5, formatColor(color, peak * 0.2));
  gradient.addColorStop(1, formatColor(color, 0));
  context.globalCompositeOperation = random.pick(['lighter', 'screen']);
  context.fillStyle = gradient;
  context.fillRect(-1, -1, 2, 2);
  context.restore();
};

const drawDust = ({ context, random }) => {
  context.fillStyle = formatColor(
    random.pick([BLACK, WHITE, [170, 150, 120]]),
    random.uniform(0.15, 0.7),
  );
  for (let count = random.integer(3, 50); count > 0; count -= 1) {
    const size = random.logUniform(0.012, 0.05);
    context.fillRect(random.normal(1.8), random.normal(0.7), size, size);
  }
};

const drawScratches = ({ context, random }) => {
  context.strokeStyle = formatColor(pickColor(random), random.uniform(0.15, 0.6));
  context.lineWidth = random.logUniform(0.008, 0.035);
  context.beginPath();
  for (let count = random.integer(1, 5); count > 0; count -= 1) {
    const [x, y] = [random.normal(1.5), random.normal(0.6)];
    context.moveTo(x, y);
    context.lineTo(x + random.normal(0.8), y + random.normal(0.6));
  }
  context.stroke();
};

/**
 * Draws shadows, reflections, glare, dust and scratches, each with its own probability.
 * @param {import('./clutter.mjs').Stage} stage
 */
export const drawLighting = (stage) => {
  const { random } = stage;
  if (random.chance(0.3)) drawDust(stage);
  if (random.chance(0.15)) drawScratches(stage);
  if (random.chance(0.35)) drawLightBand(stage, BLACK, random.uniform(0.2, 0.7));
  if (random.chance(0.3))
    drawLightBand(stage, mixColors(WHITE, pickColor(random), 0.4), random.uniform(0.08, 0.45));
  if (random.chance(0.25)) drawGlare(stage);
};

import { toImagePoint } from '../../../server/src/reading/engine/geometry.js';
import {
  ALPHABET,
  CROP_SIZE,
  NON_NUMERIC_SYMBOL,
  getCropRegion,
} from '../../../server/src/reading/engine/modelFormat.js';
import { sampleRegion } from '../../../server/src/reading/engine/sampleRegion.js';
import { pickDevice } from '../scene/deviceLayout.mjs';
import { renderScene } from '../scene/renderScene.mjs';

const MAX_LABEL_LENGTH = 10;

// A trailing point does not change the value, so the label omits it.
const toLabel = (text) => text.replace(/ |\.$/g, '').replace(/[^\d.-]/g, NON_NUMERIC_SYMBOL);

// A proposal is what the detector would report, in row units, with its usual errors.
const pickProposal = (random, rowWidth) => {
  const left =
    -rowWidth / 2 -
    Math.max(-0.4, random.normal(0.2)) -
    (random.chance(0.1) ? random.uniform(0, 1.2) : 0);
  const right =
    rowWidth / 2 +
    Math.max(-0.4, random.normal(0.2)) +
    (random.chance(0.07) ? random.uniform(0, 1) : 0);
  return {
    x: (left + right) / 2,
    y: random.normal(0.05),
    width: Math.max(0.3, right - left),
    height: random.logUniform(0.86, 1.22),
    angle: random.normal(0.1 / Math.max(2, rowWidth)),
  };
};

const pickSubject = (random) => {
  const device = pickDevice(random);
  const [row] = device.rows;
  const proposal = pickProposal(random, row.width);
  if (random.chance(0.11)) return { device: null, proposal, label: '' };
  if (random.chance(0.025)) {
    const x = random.pick([0, device.bounds.left, device.bounds.right]);
    return { device: { ...device, isOn: false }, proposal: { ...proposal, x }, label: '' };
  }
  if (random.chance(0.02)) {
    const height = random.uniform(0.25, 0.45);
    const fragment = {
      x: random.uniform(-0.5, 0.5) * row.width,
      y: random.uniform(-0.4, 0.4),
      width: height * random.uniform(0.5, 4),
      height,
      angle: random.normal(0.1),
    };
    return { device, proposal: fragment, label: '' };
  }
  if (random.chance(0.012)) {
    const height = random.uniform(3.5, 8);
    const housing = {
      ...proposal,
      y: random.normal(1),
      width: height * random.uniform(0.5, 2),
      height,
    };
    return { device, proposal: housing, label: '' };
  }
  // Upside down, 52.5 looks like 525 with a stray mark, so such a row must be rejected.
  if (/\.\d|[347]/.test(row.text) && random.chance(0.015)) {
    return { device, proposal: { ...proposal, angle: proposal.angle + Math.PI }, label: '' };
  }
  return { device, proposal, label: toLabel(row.text) };
};

/**
 * Generates one crop and its label, as ALPHABET indices padded with zeros.
 * @param {import('../scene/random.mjs').Random} random
 * @param {import('@napi-rs/canvas').Image[]} backgrounds
 * @returns {Promise<{ pixels: Uint8Array, target: Float32Array }>}
 */
export const generateRecognizerSample = async (random, backgrounds) => {
  const { device, proposal, label } = pickSubject(random);
  const proposalHeight = random.chance(0.25) ? random.uniform(14, 24) : random.uniform(24, 44);
  const digitHeight = proposalHeight / Math.max(1, proposal.height);
  const isTightFrame = device ? label !== '' && random.chance(0.07) : random.chance(0.2);
  const angle = random.normal(isTightFrame ? 0.01 : 0.04);
  const crop = getCropRegion({
    width: proposal.width * digitHeight,
    height: proposal.height * digitHeight,
    angle: angle + proposal.angle,
  });
  const tilt = Math.abs(Math.sin(crop.angle));
  const size = isTightFrame
    ? {
        width: Math.ceil(
          ((device?.rows[0] ?? proposal).width + random.uniform(0.2, 0.8)) * digitHeight,
        ),
        height: Math.ceil(random.uniform(1.2, 1.5) * digitHeight),
      }
    : {
        width: Math.ceil(crop.width + crop.height * tilt) + 3,
        height: Math.ceil(crop.height + crop.width * tilt) + 3,
      };

  const centre = { x: size.width / 2, y: size.height / 2, angle };
  const offset = [proposal.x * digitHeight, proposal.y * digitHeight];
  const rowCentre = isTightFrame ? centre : toImagePoint(centre, -offset[0], -offset[1]);
  const pose = {
    ...rowCentre,
    angle,
    height: digitHeight,
    shear: random.normal(random.chance(0.2) ? 0.17 : 0.06),
  };
  const clutterCount = device ? 0 : random.pick([0, 0, 1, 1, 1, 1, 1, 2]);
  const clutter = Array.from({ length: clutterCount }, () => ({
    ...rowCentre,
    size: digitHeight * random.logUniform(0.6, 1.2),
  }));
  const image = await renderScene({ random, backgrounds, size, pose, clutter, device });

  const target = new Float32Array(MAX_LABEL_LENGTH);
  target.set([...label].map((symbol) => ALPHABET.indexOf(symbol)));
  return {
    pixels: sampleRegion(image, { ...crop, ...toImagePoint(pose, ...offset) }, CROP_SIZE),
    target,
  };
};

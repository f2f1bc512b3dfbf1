const nativewindPreset = require('nativewind/preset');

const colors = require('./src/themes/colors.json');

module.exports = {
  content: { relative: true, files: ['./src/**/*.{js,jsx}'] },
  presets: [nativewindPreset],
  theme: { colors },
};

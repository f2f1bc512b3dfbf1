export default {
  percentOver: '%{percent} over expected',
  percentUnder: '%{percent} under expected',
  withinTolerance: 'Within tolerance',
};

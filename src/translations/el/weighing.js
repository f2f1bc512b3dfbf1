export default {
  percentOver: '%{percent} πάνω',
  percentUnder: '%{percent} κάτω',
  withinTolerance: 'Εντός ανοχής',
};

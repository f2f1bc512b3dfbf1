import { foldText, getInitials, splitWords } from '../src/index.js';

describe('foldText', () => {
  it('removes case, accents and the final sigma', () => {
    expect(foldText('Κώστας ΠΑΠΑΪΩΆΝΝΟΥ')).toBe('κωστασ παπαιωαννου');
  });
});

describe('splitWords', () => {
  it('splits at spaces and punctuation', () => {
    expect(splitWords('Αφοί "Ελιά"; No.2')).toEqual(['αφοι', 'ελια', 'no', '2']);
  });
});

describe('getInitials', () => {
  it.each([
    ['Nikos Papadakis Junior', 'NP'],
    ['Άννα Ώρα', 'ΑΩ'],
    ['"Ελιά"', 'Ε'],
    ['---', ''],
  ])('turns %j into %j', (name, expectedInitials) => {
    expect(getInitials(name)).toBe(expectedInitials);
  });
});

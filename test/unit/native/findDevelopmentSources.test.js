import { findDevelopmentSources } from '../../../tools/bundle/findDevelopmentSources.mjs';

it.each(['dev/demoLogins.mjs', 'test/fakeApi/index.js', 'packages/core/test/builders.js'])(
  'reports %s',
  (source) => {
    const sources = ['/kantari/src/App.jsx', `/kantari/${source}`];

    expect(findDevelopmentSources(sources, '/kantari')).toEqual([source]);
  },
);

it('accepts a directory named dev inside a library', () => {
  const sources = ['/kantari/node_modules/library/dev/index.js'];

  expect(findDevelopmentSources(sources, '/kantari')).toEqual([]);
});

it('accepts a repository that is itself inside a directory named dev', () => {
  const sources = ['__prelude__', '/home/dev/kantari/index.js'];

  expect(findDevelopmentSources(sources, '/home/dev/kantari')).toEqual([]);
});

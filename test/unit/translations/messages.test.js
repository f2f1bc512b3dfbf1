import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import {
  DOCUMENT_TYPES,
  LANGUAGES,
  RECEIPT_STATUSES,
  ROLES,
  TRANSPORTERS,
  VAT_STATUSES,
} from '@kantari/core';

import el from '../../../src/translations/el';
import en from '../../../src/translations/en';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../../../src');

const listMessages = (messages, prefix = '') =>
  Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [{ key: prefix + name, text: value }]
      : listMessages(value, `${prefix}${name}.`),
  );

const listKeys = (messages) =>
  listMessages(messages)
    .map(({ key }) => key)
    .sort();

const listPlaceholders = (messages) =>
  listMessages(messages)
    .flatMap(({ key, text }) =>
      [...new Set(text.match(/%\{\w+\}/g))].map((placeholder) => `${key} ${placeholder}`),
    )
    .sort();

const listKeysInSource = () =>
  readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((file) => /\.jsx?$/.test(file))
    .map((file) => readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8'))
    .flatMap((source) => [...source.matchAll(/\bt\(\s*'([^']+)'/g)].map(([, key]) => key));

const hasMessage = (key) =>
  key.split('.').reduce((messages, name) => messages?.[name], en) !== undefined;

describe('messages', () => {
  it('have the same keys in Greek and English', () => {
    expect(listKeys(el)).toEqual(listKeys(en));
  });

  it('have the same placeholders in Greek and English', () => {
    expect(listPlaceholders(el)).toEqual(listPlaceholders(en));
  });

  it('include every literal key that the source translates', () => {
    const keys = listKeysInSource();

    expect(keys).toContain('common.back');
    expect(keys.filter((key) => !hasMessage(key))).toEqual([]);
  });

  it.each([
    ['documentTypes', DOCUMENT_TYPES],
    ['languages', LANGUAGES],
    ['roles', ROLES],
    ['statuses', RECEIPT_STATUSES],
    ['transporters', TRANSPORTERS],
    ['vatStatuses', VAT_STATUSES],
  ])('label all %s', (group, values) => {
    expect(values.filter((value) => !hasMessage(`common.${group}.${value}`))).toEqual([]);
  });
});

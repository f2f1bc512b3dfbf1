export default {
  title: 'Import producers',
  summary: 'From an Excel or CSV file',
  introduction: {
    title: 'Bring the list you already have',
    columns: {
      title: 'An Excel or CSV file',
      detail: 'It needs the columns Name and VAT number, in Greek or English and in any order.',
    },
    matching: {
      title: 'Matched by VAT number',
      detail: 'Nobody is added twice, and an empty cell erases nothing.',
    },
    preview: {
      title: 'You check it first',
      detail: 'Nothing is saved until you have seen what is new, changed or rejected.',
    },
  },
  shareTemplate: 'Share a template',
  chooseFile: 'Choose file',
  chooseAnotherFile: 'Choose another file',
  offline: 'No signal. Importing needs a connection.',
  checking: 'Checking the file…',
  totals: {
    new: 'New producers',
    changed: 'Changed producers',
    unchanged: 'Already up to date',
    rejected: 'Rejected rows',
  },
  nothingToImport: 'This file adds and changes nothing.',
  ignoredColumns: { one: '1 column is not imported', other: '%{count} columns are not imported' },
  missingVatStatus: {
    one: '1 new producer has no VAT status',
    other: '%{count} new producers have no VAT status',
  },
  vatStatusQuestion: {
    one: 'Which one applies? It decides the document type.',
    other:
      'Which one applies to all of them? If they differ, fill in a “VAT status” column in the file.',
  },
  chooseVatStatus: 'Choose the missing VAT status first.',
  rowsToShow: 'Rows to show',
  groups: {
    rejected: { name: 'Rejected', title: 'Will not be imported' },
    changed: { name: 'Changed', title: 'Will be changed' },
    new: { name: 'New', title: 'Will be added' },
    padded: { name: 'Zero added to VAT', title: 'Excel drops leading zeros. Check these numbers' },
  },
  rowNumber: 'Row %{number}',
  unnamed: 'No name',
  emptyValue: '(empty)',
  causes: {
    required: 'This cell must be filled in',
    tooLong: 'The text is longer than %{limit} characters',
    unknownVatStatus: 'Write Special or Regular',
    duplicateVat: 'Row %{otherRowNumber} has the same VAT number with other details',
    shiftedRow: 'The values do not line up with the column headings',
    unclosedQuote: 'A quotation mark is not closed',
    scientificNotation: 'Excel shortened this number. Format the column as text and type it again',
  },
  save: { one: 'Import 1 producer', other: 'Import %{count} producers' },
  result: {
    title: 'Import finished',
    complete: 'Every phone gets these producers at its next sync.',
    partial: 'Fix the rejected rows in the file and import it again. Nobody is added twice.',
    rejected: 'Not imported',
  },
};

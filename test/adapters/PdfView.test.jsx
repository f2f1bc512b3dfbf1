import { render } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';

import PdfView from '../../src/adapters/PdfView';

jest.mock('react-native-pdf', () => jest.fn(() => null));

const renderPdfView = (onError = jest.fn()) => {
  render(<PdfView uri="file:///cache/receipt.pdf" onError={onError} />);
  const [libraryProps] = Pdf.mock.lastCall;
  return libraryProps;
};

it('loads the file without the cache of the library, which could hold an older revision', () => {
  expect(renderPdfView().source).toEqual({ uri: 'file:///cache/receipt.pdf' });
});

it('turns off trustAllCerts, which defaults to true', () => {
  expect(renderPdfView().trustAllCerts).toBe(false);
});

it('reports a load error', () => {
  const onError = jest.fn();
  const error = new Error('File not in PDF format or corrupted');

  renderPdfView(onError).onError(error);

  expect(onError).toHaveBeenCalledWith(error);
});

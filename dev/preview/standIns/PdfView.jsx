import { useEffect, useEffectEvent, useRef } from 'react';

import './standIns.css';

// Small print is illegible at one canvas pixel per CSS pixel.
const MIN_PIXEL_RATIO = 2;

const drawPages = async (uri, container, signal) => {
  // PDF.js is as large as the app, so it loads on first use.
  const { getDocumentProxy } = await import('unpdf');
  const response = await fetch(uri);
  const pdf = await getDocumentProxy(new Uint8Array(await response.arrayBuffer()));
  const canvasWidth = window.innerWidth * Math.max(window.devicePixelRatio, MIN_PIXEL_RATIO);

  try {
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
      const page = await pdf.getPage(pageNumber);
      const scale = canvasWidth / page.getViewport({ scale: 1 }).width;
      const viewport = page.getViewport({ scale });
      const canvas = document.createElement('canvas');
      canvas.width = viewport.width;
      canvas.height = viewport.height;
      canvas.role = 'img';
      canvas.ariaLabel = `PDF page ${pageNumber} of ${pdf.numPages}`;
      await page.render({ canvasContext: canvas.getContext('2d'), viewport }).promise;
      if (signal.aborted) return;
      container.append(canvas);
    }
  } finally {
    await pdf.loadingTask.destroy();
  }
};

/**
 * @param {import('../../../src/adapters/types').PdfViewProps} props
 * @returns {import('react').ReactNode}
 */
export const PdfView = ({ uri, onError }) => {
  const containerRef = useRef(null);
  const reportError = useEffectEvent((error) => onError(error));

  useEffect(() => {
    const container = containerRef.current;
    const controller = new AbortController();
    drawPages(uri, container, controller.signal).catch((error) => {
      if (!controller.signal.aborted) reportError(error);
    });

    return () => {
      controller.abort();
      container.replaceChildren();
    };
  }, [uri]);

  return <div ref={containerRef} className="pdf-view" />;
};

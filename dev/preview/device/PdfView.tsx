import { getDocument, PDFWorker, type PDFDocumentProxy } from 'pdfjs-dist';
import PdfjsWorker from 'pdfjs-dist/build/pdf.worker.min.mjs?worker';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import type { PdfViewProps } from '../../../src/device/views';
import { getBlob } from './files';

const RENDER_WIDTH = 1200;

// Started with the page, because its script cannot be fetched once the browser is offline.
const worker = PDFWorker.create({ port: new PdfjsWorker(), verbosity: 0 });

async function openPdf(uri: string): Promise<PDFDocumentProxy> {
  return getDocument({ data: await getBlob(uri).arrayBuffer(), worker, wasmUrl: '/', verbosity: 0 })
    .promise;
}

export function PdfView({ uri, onLoad, onFailure }: PdfViewProps): ReactElement {
  const [pdf, setPdf] = useState<PDFDocumentProxy | null>(null);
  const handleOpen = useEffectEvent((document: PDFDocumentProxy) => {
    setPdf(document);
    onLoad(document.numPages);
  });
  const handleError = useEffectEvent((error: Error) =>
    onFailure(error.name === 'PasswordException' ? 'pdf_password_required' : 'file_damaged'),
  );

  useEffect(() => {
    openPdf(uri).then(handleOpen, handleError);
  }, [uri]);

  return (
    <div className="pdf-pages" tabIndex={0}>
      {pdf &&
        Array.from({ length: pdf.numPages }, (_, index) => (
          <PdfPage key={index} pdf={pdf} pageNumber={index + 1} />
        ))}
    </div>
  );
}

/** Renders when it first scrolls into view. */
function PdfPage({ pdf, pageNumber }: { pdf: PDFDocumentProxy; pageNumber: number }): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useEffect(() => {
    const canvas = canvasRef.current as HTMLCanvasElement;
    const observer = new IntersectionObserver(async (entries) => {
      if (!entries.some((entry) => entry.isIntersecting)) return;
      observer.disconnect();
      const page = await pdf.getPage(pageNumber);
      const viewport = page.getViewport({
        scale: RENDER_WIDTH / page.getViewport({ scale: 1 }).width,
      });
      canvas.height = viewport.height;
      await page.render({ canvas, viewport }).promise;
      canvas.ariaBusy = 'false';
    });
    observer.observe(canvas);
    return () => observer.disconnect();
  }, [pdf, pageNumber]);

  return (
    <canvas
      ref={canvasRef}
      role="img"
      aria-busy
      aria-label={`PDF page ${pageNumber}`}
      width={RENDER_WIDTH}
      height={RENDER_WIDTH * Math.SQRT2}
    />
  );
}

import { useEffect, useMemo, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { useOverlays } from '../../components/overlays/OverlayHost';
import type { PdfFailure } from '../../device/views';
import { useDriverData } from '../../hooks/useDriverData';
import { useServices } from '../../hooks/useServices';
import { createPageIntake, type PageIntake } from '../../uploads/intake/pageIntake';

/** After this the PDF is accepted, and the server's check decides. */
const PDF_PROBE_TIMEOUT_MS = 10_000;

export function usePageIntake(): PageIntake {
  const services = useServices();
  const { accountId } = useDriverData();
  const { showOverlay } = useOverlays();
  return useMemo(
    () =>
      createPageIntake({
        ...services,
        accountId,
        findPdfFailure: (uri) =>
          showOverlay((close) => <PdfProbe uri={uri} onResult={close} />, { isDismissible: false }),
      }),
    [services, accountId, showOverlay],
  );
}

/** The phone's PDF engine is only available as a view, so the check mounts an invisible one. */
function PdfProbe({
  uri,
  onResult,
}: {
  uri: string;
  onResult(failure: PdfFailure | null): void;
}): ReactElement {
  const { PdfView } = useServices().views;
  useEffect(() => {
    const timer = setTimeout(() => onResult(null), PDF_PROBE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [onResult]);
  return (
    <InvisibleFrame aria-hidden>
      <PdfView uri={uri} onLoad={() => onResult(null)} onFailure={onResult} />
    </InvisibleFrame>
  );
}

const InvisibleFrame = styled.View`
  width: 100px;
  height: 100px;
  opacity: 0;
`;

import { useOverlays } from '../../components/overlays/OverlayHost';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Draft } from '../../uploads/drafts/draft';
import { SourceSheet, type PageSource } from './SourceSheet';
import { usePickPages } from './usePickPages';

interface AcquirePagesRequest {
  title: string;
  draft: Draft;
  pageIndex: number;
  /** Opens the draft's form once it has a page. */
  isFirstStep: boolean;
}

/** Returns a function that asks for a source and puts its pages into a draft. */
export function useAcquirePages(): (request: AcquirePagesRequest) => Promise<void> {
  const navigation = useAppNavigation();
  const { showOverlay } = useOverlays();
  const pickPages = usePickPages();

  return async ({ title, draft, pageIndex, isFirstStep }) => {
    const source = await showOverlay<PageSource>((close) => (
      <SourceSheet title={title} onClose={close} />
    ));
    if (source === null) return;
    if (source === 'camera') {
      navigation.navigate('Camera', { draftId: draft.id, pageIndex, isFirstStep });
      return;
    }
    const hasNewPages = await pickPages(source, draft, pageIndex);
    if (hasNewPages && isFirstStep) navigation.navigate('DocumentForm', { draftId: draft.id });
  };
}

import { useTranslation } from 'react-i18next';
import { getPageLabel } from '../../../components/documents/getPageLabel';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDialogs } from '../../../hooks/useDialogs';
import { useDriverData } from '../../../hooks/useDriverData';
import { useFeedback } from '../../../hooks/useFeedback';
import type { Draft } from '../../../uploads/drafts/draft';
import type { Page } from '../../../uploads/walletTypes';
import { useAcquirePages } from '../../capture/useAcquirePages';
import { usePageIntake } from '../../capture/usePageIntake';

interface PageActions {
  addPage(): void;
  retakePage(pageIndex: number): void;
  enlargePage(pageIndex: number): void;
  showPageMenu(page: Page, pageIndex: number): void;
}

export function usePageActions(draft: Draft): PageActions {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { draftStore } = useDriverData();
  const { showActionSheet, showProgress } = useDialogs();
  const { showError } = useFeedback();
  const acquirePages = useAcquirePages();
  const intake = usePageIntake();
  const { id, pages, values } = draft;

  function retakePage(pageIndex: number): void {
    void acquirePages({
      title: getPageLabel(t, values.type, pageIndex),
      draft,
      pageIndex,
      isFirstStep: false,
    });
  }

  function enlargePage(pageIndex: number): void {
    navigation.navigate('PageViewer', { type: values.type, pages, initialIndex: pageIndex });
  }

  async function rotatePage(page: Page, pageIndex: number): Promise<void> {
    const rotation = intake.rotatePage(page);
    // A move or removal during the rotation would put another page at `pageIndex`.
    showProgress(t('capture.preparing'), rotation);
    await draftStore.setPage(id, pageIndex, await rotation);
  }

  function showPageMenu(page: Page, index: number): void {
    void showActionSheet(getPageLabel(t, values.type, index), [
      { label: t('pages.enlarge'), icon: 'expand-outline', onPress: () => enlargePage(index) },
      {
        label: t('pages.retake'),
        icon: 'camera-reverse-outline',
        onPress: () => retakePage(index),
      },
      {
        label: t('pages.rotate'),
        icon: 'refresh-outline',
        isHidden: page.mime === 'application/pdf',
        onPress: () => rotatePage(page, index).catch(showError),
      },
      {
        label: t('pages.moveLeft'),
        icon: 'arrow-back-outline',
        isHidden: index === 0,
        onPress: () => draftStore.movePage(id, index, index - 1).catch(showError),
      },
      {
        label: t('pages.moveRight'),
        icon: 'arrow-forward-outline',
        isHidden: index === pages.length - 1,
        onPress: () => draftStore.movePage(id, index, index + 1).catch(showError),
      },
      {
        label: t('pages.remove'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => draftStore.removePage(id, index).catch(showError),
      },
    ]);
  }

  return { addPage: () => retakePage(pages.length), retakePage, enlargePage, showPageMenu };
}

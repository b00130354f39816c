import { MAX_PAGE_COUNT } from '@vigenta/core';
import { useTranslation } from 'react-i18next';
import { PermissionDeniedError } from '../../device/permissions';
import { useDialogs } from '../../hooks/useDialogs';
import { useDriverData } from '../../hooks/useDriverData';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../hooks/useStore';
import { permissionChecked } from '../../store/deviceSlice';
import type { Draft } from '../../uploads/drafts/draft';
import { usePageIntake } from './usePageIntake';

export type PickerSource = 'library' | 'file';

/** Resolves to true when the draft gained at least one page. */
type PickPages = (source: PickerSource, draft: Draft, pageIndex: number) => Promise<boolean>;

/** Returns a function that replaces the page at `pageIndex`, or appends pages from there on. */
export function usePickPages(): PickPages {
  const { t } = useTranslation();
  const { pickers, temporaryFiles, haptics } = useServices();
  const { draftStore } = useDriverData();
  const { showAlert, showProgress } = useDialogs();
  const { formatError } = useFormatters();
  const dispatch = useAppDispatch();
  const intake = usePageIntake();

  /** A refused file does not stop the files after it. Resolves to the error messages. */
  async function importFiles(
    uris: string[],
    draftId: string,
    firstPageIndex: number,
  ): Promise<string[]> {
    const errorMessages: string[] = [];
    let pageIndex = firstPageIndex;
    for (const uri of uris) {
      try {
        await draftStore.setPage(draftId, pageIndex, await intake.importPickedFile(uri));
        pageIndex += 1;
      } catch (error) {
        errorMessages.push(formatError(error));
      }
    }
    return errorMessages;
  }

  async function pickUris(source: PickerSource, maxCount: number): Promise<string[]> {
    try {
      return await (source === 'library'
        ? pickers.pickPhotos(maxCount)
        : pickers.pickFiles(maxCount > 1));
    } catch (error) {
      if (error instanceof PermissionDeniedError)
        dispatch(permissionChecked({ name: 'photos', status: 'denied' }));
      await showAlert(t('capture.notAdded', { count: 1 }), formatError(error));
      return [];
    }
  }

  return async (source, draft, pageIndex) => {
    const maxCount = pageIndex < draft.pages.length ? 1 : MAX_PAGE_COUNT - pageIndex;
    const uris = await pickUris(source, maxCount);
    if (uris.length === 0) return false;

    const excessUris = uris.slice(maxCount);
    const importTask = importFiles(uris.slice(0, maxCount), draft.id, pageIndex);
    showProgress(t('capture.preparing'), importTask);
    const errorMessages = [
      ...(await importTask),
      ...excessUris.map(() => t('capture.tooManyPages')),
    ];
    await Promise.all(excessUris.map((uri) => temporaryFiles.deleteFile(uri)));

    if (errorMessages.length > 0) {
      haptics.triggerFeedback('error');
      await showAlert(
        t('capture.notAdded', { count: errorMessages.length }),
        [...new Set(errorMessages)].join('\n\n'),
      );
    }
    return errorMessages.length < uris.length;
  };
}

import { valibotResolver } from '@hookform/resolvers/valibot';
import { createDocumentFieldsSchema, type DocumentFields } from '@vigenta/core';
import { useEffect } from 'react';
import { useForm, type Resolver, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useDriverData } from '../../../hooks/useDriverData';
import { useFeedback } from '../../../hooks/useFeedback';
import { useFormSubmit, type FormSubmission } from '../../../hooks/useFormSubmit';
import { useToday } from '../../../hooks/useStore';
import type { Draft, DraftValues } from '../../../uploads/drafts/draft';
import { saveDraft } from '../../../uploads/driverData';
import { useOfferNotifications } from './useOfferNotifications';

export type DocumentForm = UseFormReturn<DraftValues, unknown, DocumentFields>;

/** Keeps the draft in step with the form, guards it, and saves it. */
export function useDocumentForm(draft: Draft): { form: DocumentForm; submission: FormSubmission } {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const driverData = useDriverData();
  const { draftStore } = driverData;
  const { showSuccess, showError } = useFeedback();
  const offerNotifications = useOfferNotifications();
  const today = useToday();
  const form = useForm({
    // The schema also accepts null and absent values, which the form never holds.
    resolver: valibotResolver(createDocumentFieldsSchema(today)) as Resolver<
      DraftValues,
      unknown,
      DocumentFields
    >,
    defaultValues: draft.values,
  });
  const { leaveScreen } = useDiscardGuard(draft.isModified, () =>
    draftStore.deleteDraft(draft.id).catch(showError),
  );

  useEffect(() => {
    const subscription = form.watch((_values, { name }) => {
      // A failed write keeps the values in memory, and Save reports the same storage failure.
      if (name !== undefined)
        draftStore.setValues(draft.id, form.getValues()).catch(() => undefined);
    });
    return () => subscription.unsubscribe();
  }, [form, draftStore, draft.id]);

  useEffect(() => () => draftStore.releaseDraft(draft.id), [draftStore, draft.id]);

  function closeForm(): void {
    const isDetailOpen = navigation.getState().routes.some(({ name }) => name === 'DocumentDetail');
    if (draft.target.kind === 'edit') navigation.goBack();
    else if (isDetailOpen) navigation.popTo('DocumentDetail', { documentId: draft.id });
    else navigation.popToTop();
  }

  const submission = useFormSubmit(form, async (fields) => {
    if (draft.pages.length === 0) return;
    await saveDraft(driverData, draft, fields);
    leaveScreen(closeForm);
    showSuccess(t('form.saved'));
    void offerNotifications();
  });

  const errorMessage =
    draft.pages.length === 0 ? t('fieldErrors.page_count') : submission.errorMessage;
  return { form, submission: { ...submission, errorMessage } };
}

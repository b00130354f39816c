import {
  getExpiryStatus,
  hasCategories,
  isCardType,
  parseDate,
  requiresExpiryDate,
} from '@vigenta/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { getNumberLabel } from '../../../components/documents/DocumentFieldList';
import { DateField } from '../../../components/form/DateField';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { TextField } from '../../../components/form/TextField';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/layout/Screen';
import { useDraft, useRejectionReason } from '../../../hooks/useDraft';
import { useToday } from '../../../hooks/useStore';
import type { ScreenProps } from '../../../navigation/routes';
import { CategoriesField } from './CategoriesField';
import { PageSlots } from './PageSlots';
import { ReadingCard } from './ReadingCard';
import { useDocumentForm } from './useDocumentForm';
import { usePageActions } from './usePageActions';

/** The form of Add, Edit and Renew. */
export function DocumentFormScreen({ route }: ScreenProps<'DocumentForm'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const draft = useDraft(route.params.draftId);
  const rejectionReason = useRejectionReason(draft);
  const { form, submission } = useDocumentForm(draft);
  const { enlargePage } = usePageActions(draft);
  const { control } = form;
  const { type, expiryDate } = draft.values;
  const isExpired = getExpiryStatus(parseDate(expiryDate), today) === 'expired';

  return (
    <Screen
      title={t(`types.${type}`)}
      headerAction={
        draft.pages.length > 0 && (
          <IconButton
            icon="image-outline"
            label={t('form.viewPages')}
            onPress={() => enlargePage(0)}
          />
        )
      }
      footer={<SubmitButton label={t('common.save')} submission={submission} />}
    >
      {rejectionReason !== null && (
        <Banner
          tone="danger"
          icon="chatbubble-ellipses-outline"
          title={rejectionReason}
          message={t('form.rejectedHint')}
        />
      )}
      {type === 'medical' && (
        <Banner tone="accent" icon="lock-closed" message={t('form.medicalNotice')} />
      )}
      <PageSlots draft={draft} />
      <DateField
        control={control}
        name="expiryDate"
        label={t('fields.expiryDate')}
        hint={isExpired ? t('form.expiredNotice') : t(`form.expiryHints.${type}`)}
        placeholder={t(requiresExpiryDate(type) ? 'dateField.placeholder' : 'common.optional')}
      />
      <ReadingCard draft={draft} form={form} />
      <TextField
        control={control}
        name="number"
        label={getNumberLabel(t, type)}
        hint={t(`form.numberHints.${type}`)}
        autoCapitalize={isCardType(type) ? 'characters' : 'sentences'}
      />
      <DateField
        control={control}
        name="issueDate"
        label={t('fields.issueDate')}
        placeholder={t('common.optional')}
        maxDate={today}
      />
      {hasCategories(type) && <CategoriesField form={form} />}
      <TextField
        control={control}
        name="notes"
        label={t('fields.notes')}
        placeholder={t('common.optional')}
        multiline
        autoCorrect
        textAlignVertical="top"
      />
    </Screen>
  );
}

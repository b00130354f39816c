import { valibotResolver } from '@hookform/resolvers/valibot';
import { reviewRequestSchema, type ReviewRequest } from '@vigenta/core';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Chip, ChipGroup } from '../../../components/Chip';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { TextField } from '../../../components/form/TextField';
import { Dialog } from '../../../components/overlays/Dialog';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useIsKeyboardVisible } from '../../../hooks/useIsKeyboardVisible';

const COMMON_REASONS = {
  document: ['blurred', 'pageMissing', 'mismatch', 'wrongDocument'],
  driver: ['selfieUnclear', 'identityMismatch', 'notEmployed'],
} as const;

export type ReviewSubject = keyof typeof COMMON_REASONS;

interface RejectionDialogProps {
  subject: ReviewSubject;
  revision: number;
  /** The dialog stays open with its text when this rejects. */
  onSubmit(request: ReviewRequest): Promise<void>;
  onCancel(): void;
}

export function RejectionDialog({
  subject,
  revision,
  onSubmit,
  onCancel,
}: RejectionDialogProps): ReactElement {
  const { t } = useTranslation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const form = useForm({
    resolver: valibotResolver(reviewRequestSchema),
    defaultValues: { decision: 'rejected', reason: '', revision },
  });
  const reason = useWatch({ control: form.control, name: 'reason' });
  const submission = useFormSubmit(form, onSubmit);
  const commonReasons = COMMON_REASONS[subject].map((name) => t(`review.reasons.${name}`));
  return (
    <Dialog title={t(`review.${subject}.rejectTitle`)}>
      {!isKeyboardVisible && (
        <ChipGroup role="radiogroup" aria-label={t('review.commonReasons')}>
          {commonReasons.map((text) => (
            <Chip
              key={text}
              role="radio"
              label={text}
              isSelected={text === reason}
              onPress={() => form.setValue('reason', text, { shouldValidate: true })}
            />
          ))}
        </ChipGroup>
      )}
      <TextField
        control={form.control}
        name="reason"
        label={t('review.reason')}
        hint={t('review.reasonHint')}
        multiline
        autoCorrect
        textAlignVertical="top"
      />
      <SubmitButton variant="danger" label={t('review.reject')} submission={submission} />
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </Dialog>
  );
}

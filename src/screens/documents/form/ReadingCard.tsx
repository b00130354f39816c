import { isCardType, mergeReadings, type DocumentSuggestion } from '@vigenta/core';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/Flex';
import { Spinner } from '../../../components/Spinner';
import { Text } from '../../../components/Text';
import { usePageReadings } from '../../../hooks/usePageReadings';
import { useAppSelector, useToday } from '../../../hooks/useStore';
import { applySuggestion } from '../../../uploads/drafts/applySuggestion';
import type { Draft } from '../../../uploads/drafts/draft';
import { ReadingPanel, type ReadingPanelContent } from './ReadingPanel';
import { SuggestionSummary } from './SuggestionSummary';
import type { DocumentForm } from './useDocumentForm';
import { usePageActions } from './usePageActions';

const SUGGESTED_FIELDS = ['issueDate', 'expiryDate', 'number', 'categories'] as const;

/** Offers what the server read from the draft's pages. Only a tap changes the form. */
export function ReadingCard({
  draft,
  form,
}: {
  draft: Draft;
  form: DocumentForm;
}): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const { retakePage } = usePageActions(draft);
  const { readings, requestKey, isPending, hasFailed, abortReadings } = usePageReadings(draft);
  const isConnected = useAppSelector((state) => state.device.isConnected);
  // Offline the card starts dismissed, so that it cannot appear later under a finger.
  const [dismissedKey, setDismissedKey] = useState(isConnected ? '' : requestKey);
  // Accepted values are not typed text, so a later suggestion replaces them.
  const [prefilledValues, setPrefilledValues] = useState(draft.initialValues);
  const { type } = draft.values;

  // On a slow link an unfinished reading would compete with the upload.
  const handleUnmount = useEffectEvent(abortReadings);
  useEffect(() => () => handleUnmount(), []);

  if (!isCardType(type) || requestKey === '' || requestKey === dismissedKey) return null;

  function acceptSuggestion({ fields }: DocumentSuggestion): void {
    const values = applySuggestion(form.getValues(), prefilledValues, fields);
    SUGGESTED_FIELDS.forEach((name) =>
      form.setValue(name, values[name], { shouldValidate: form.formState.isSubmitted }),
    );
    setPrefilledValues(applySuggestion(prefilledValues, prefilledValues, fields));
    setDismissedKey(requestKey);
  }

  function getContent(suggestion: DocumentSuggestion): ReadingPanelContent {
    if (isPending) {
      return {
        title: t('reading.pending.title'),
        body: (
          <Row $gap={12}>
            <Spinner />
            <Text variant="caption">{t('reading.pending.message')}</Text>
          </Row>
        ),
      };
    }
    if (hasFailed && suggestion.fields.expiryDate === undefined) {
      return { title: t('reading.unavailable.title'), body: t('reading.unavailable.message') };
    }
    const { detectedOtherType } = suggestion;
    if (detectedOtherType !== null) {
      const changeType = {
        label: t('reading.otherType.action'),
        onPress: () => form.setValue('type', detectedOtherType),
      };
      return {
        title: t('reading.otherType.title'),
        body: t('reading.otherType.message', { type: t(`typesInline.${detectedOtherType}`) }),
        action:
          draft.target.kind === 'add'
            ? changeType
            : { label: t('actions.retake'), onPress: () => retakePage(0) },
      };
    }
    if (suggestion.isBackRequired) {
      return {
        title: t('reading.backRequired.title'),
        body: t('reading.backRequired.message'),
        action: {
          label: t(draft.pages.length > 1 ? 'actions.retake' : 'reading.backRequired.action'),
          onPress: () => retakePage(1),
        },
      };
    }
    if (Object.keys(suggestion.fields).length === 0) {
      return {
        title: t('reading.unreadable.title'),
        body: t('reading.unreadable.message'),
        action: { label: t('actions.retake'), onPress: () => retakePage(0) },
      };
    }
    return {
      title: t('reading.title'),
      body: <SuggestionSummary suggestion={suggestion} pages={draft.pages} />,
      action: { label: t('reading.accept'), onPress: () => acceptSuggestion(suggestion) },
    };
  }

  return (
    <ReadingPanel
      {...getContent(mergeReadings(type, readings, today))}
      onDismiss={() => setDismissedKey(requestKey)}
    />
  );
}

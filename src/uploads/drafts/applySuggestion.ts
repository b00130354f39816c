import type { DocumentSuggestion } from '@vigenta/core';
import { toDateInput, type DraftValues } from './draft';

type SuggestedField = keyof DocumentSuggestion['fields'];

/** Fills each field that is empty or still holds its prefilled value, and so keeps typed text. */
export function applySuggestion(
  values: DraftValues,
  prefilledValues: DraftValues,
  fields: DocumentSuggestion['fields'],
): DraftValues {
  function chooseValue<Name extends SuggestedField>(
    name: Name,
    suggestedValue: DraftValues[Name] | undefined,
  ): DraftValues[Name] {
    const text = String(values[name]).trim();
    const isTyped = text !== '' && text !== String(prefilledValues[name]);
    return isTyped || suggestedValue === undefined ? values[name] : suggestedValue;
  }

  return {
    ...values,
    number: chooseValue('number', fields.number),
    issueDate: chooseValue('issueDate', fields.issueDate && toDateInput(fields.issueDate)),
    expiryDate: chooseValue('expiryDate', fields.expiryDate && toDateInput(fields.expiryDate)),
    categories: chooseValue('categories', fields.categories),
  };
}

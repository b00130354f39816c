import { toFieldErrorCode } from '@vigenta/core';
import type { ReactElement } from 'react';
import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Icon } from '../Icon';
import { Text } from '../Text';

export function ErrorMessage({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <ErrorRow role="alert">
      <Icon name="alert-circle" size={17} color="danger" />
      <Text variant="label" color="danger">
        {message}
      </Text>
    </ErrorRow>
  );
}

/** Shows a field's validation error, or its hint while it has none. */
export function FieldMessage({
  error,
  hint,
}: {
  error?: FieldError;
  hint?: string;
}): ReactElement | null {
  const { t } = useTranslation();
  if (error) return <ErrorMessage message={t(`fieldErrors.${toFieldErrorCode(error.message)}`)} />;
  return hint ? (
    <Text variant="caption" color="muted">
      {hint}
    </Text>
  ) : null;
}

const ErrorRow = styled.View`
  flex-direction: row;
  gap: 6px;
`;

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Button, type ButtonVariant } from '../Button';
import { Text } from '../Text';
import { Dialog } from './Dialog';

export interface ChoiceDialogContent<T> {
  title: string;
  message: string;
  choices: { value: T; label: string; variant: ButtonVariant }[];
  cancelLabel?: string;
}

interface ChoiceDialogProps<T> extends ChoiceDialogContent<T> {
  onClose(value: T | null): void;
}

export function ChoiceDialog<T>({
  title,
  message,
  choices,
  cancelLabel,
  onClose,
}: ChoiceDialogProps<T>): ReactElement {
  const { t } = useTranslation();
  const hasPrimaryChoice = choices.some(({ variant }) => variant === 'primary');
  return (
    <Dialog title={title}>
      <Message color="muted">{message}</Message>
      {choices.map(({ value, label, variant }) => (
        <Button key={label} label={label} variant={variant} onPress={() => onClose(value)} />
      ))}
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant={hasPrimaryChoice ? 'secondary' : 'primary'}
        onPress={() => onClose(null)}
      />
    </Dialog>
  );
}

const Message = styled(Text)`
  margin-bottom: 8px;
`;

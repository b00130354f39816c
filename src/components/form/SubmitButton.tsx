import { useEffect, type ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import type { FormSubmission } from '../../hooks/useFormSubmit';
import { Button, type ButtonVariant } from '../Button';
import { Column } from '../Flex';
import { ErrorMessage } from './FieldMessage';

const SHAKE_OFFSETS = [-8, 8, -5, 5, 0];

interface SubmitButtonProps {
  label: string;
  submission: FormSubmission;
  variant?: ButtonVariant;
}

/** A form's main button, below the form's error. It shakes once when the submit is refused. */
export function SubmitButton({ label, submission, variant }: SubmitButtonProps): ReactElement {
  const { submitForm, isSubmitting, errorMessage, failureCount } = submission;
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (failureCount === 0) return;
    offset.set(withSequence(...SHAKE_OFFSETS.map((value) => withTiming(value, { duration: 55 }))));
  }, [failureCount, offset]);

  return (
    <Animated.View style={shakeStyle}>
      <Column $gap={10}>
        {errorMessage !== null && <ErrorMessage message={errorMessage} />}
        <Button label={label} variant={variant} isLoading={isSubmitting} onPress={submitForm} />
      </Column>
    </Animated.View>
  );
}

import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { Icon } from '../Icon';
import { Spinner } from '../Spinner';
import { ListRow, type ListRowProps } from './ListRow';

const SWITCH_TRAVEL = 20;
const ICONS = {
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
} as const;

interface ChoiceRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  role: 'switch' | 'checkbox' | 'radio';
  isChecked: boolean;
  isBusy?: boolean;
  onPress(): void;
}

/** The whole row is the control, so its indicator is only drawn. */
export function ChoiceRow({
  role,
  isChecked,
  isBusy = false,
  ...rowProps
}: ChoiceRowProps): ReactElement {
  const indicator = isBusy ? (
    <SwitchFrame>
      <Spinner />
    </SwitchFrame>
  ) : (
    <ChoiceIndicator role={role} isChecked={isChecked} />
  );
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={isChecked}
      aria-busy={isBusy}
      trailing={indicator}
    />
  );
}

function ChoiceIndicator({
  role,
  isChecked,
}: Pick<ChoiceRowProps, 'role' | 'isChecked'>): ReactElement {
  if (role === 'switch') return <SwitchIndicator isChecked={isChecked} />;
  return (
    <Icon
      name={ICONS[role][isChecked ? 'checked' : 'unchecked']}
      size={26}
      color={isChecked ? 'primary' : 'muted'}
    />
  );
}

function SwitchIndicator({ isChecked }: { isChecked: boolean }): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isChecked ? SWITCH_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <Track $isChecked={isChecked}>
      <Animated.View style={thumbStyle}>
        <Thumb />
      </Animated.View>
    </Track>
  );
}

const SwitchFrame = styled.View`
  justify-content: center;
  width: ${28 + SWITCH_TRAVEL}px;
  height: 28px;
`;

const Track = styled(SwitchFrame)<{ $isChecked: boolean }>`
  align-items: flex-start;
  padding: 2px;
  border-radius: 14px;
  background-color: ${({ theme, $isChecked }) => ($isChecked ? theme.colors.switchOn : theme.colors.switchOff)};
`;

const Thumb = styled.View`
  width: 24px;
  height: 24px;
  border-radius: 12px;
  background-color: ${({ theme }) => theme.colors.onDark};
`;

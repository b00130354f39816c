import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Row, WrapRow } from '../../components/Flex';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';

const SIDES = ['front', 'back'] as const;

export function SideIndicator({ activeIndex }: { activeIndex: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Container $gap={8}>
      {SIDES.map((side, index) => (
        <Step key={side} $gap={4} $isActive={index === activeIndex}>
          <Text
            variant="action"
            color={index === activeIndex ? 'darkBackground' : 'onDark'}
          >{`${index + 1} ${t(`pages.${side}`)}`}</Text>
          {index < activeIndex && <Icon name="checkmark-circle" size={16} color="gaugeGreen" />}
        </Step>
      ))}
    </Container>
  );
}

const Container = styled(WrapRow)`
  justify-content: center;
  padding-bottom: 10px;
`;

const Step = styled(Row)<{ $isActive: boolean }>`
  padding: 7px 14px;
  border-radius: 20px;
  background-color: ${({ theme, $isActive }) => ($isActive ? theme.colors.onDark : theme.colors.onDarkFill)};
`;

import type { ExistingCompanyLink } from '@vigenta/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Column, Row } from '../../components/Flex';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useLayout } from '../../hooks/useLayout';
import type { ColorName } from '../../theme/colors';

interface Step {
  name: 'sent' | 'inReview' | 'approved' | 'rejected';
  icon: IconName;
  fill: ColorName;
}

const SENT: Step = { name: 'sent', icon: 'checkmark', fill: 'success' };
const REVIEWED: Step = { name: 'inReview', icon: 'checkmark', fill: 'success' };

const STEPS: Record<ExistingCompanyLink['status'], Step[]> = {
  pending: [
    SENT,
    { name: 'inReview', icon: 'hourglass', fill: 'accent' },
    { name: 'approved', icon: 'shield-checkmark', fill: 'border' },
  ],
  approved: [SENT, REVIEWED, { name: 'approved', icon: 'shield-checkmark', fill: 'success' }],
  rejected: [SENT, REVIEWED, { name: 'rejected', icon: 'close', fill: 'danger' }],
};

export function LinkProgress({ status }: Pick<ExistingCompanyLink, 'status'>): ReactElement {
  const { isLargeText } = useLayout();
  const steps = STEPS[status];
  if (isLargeText) {
    return (
      <Column $gap={8}>
        {steps.map((step) => (
          <Row key={step.name} $gap={12}>
            <StepIcon step={step} />
            <StepLabel step={step} />
          </Row>
        ))}
      </Column>
    );
  }
  return (
    <Steps>
      {steps.map((step, index) => (
        <StepColumn key={step.name}>
          <Row $gap={6}>
            <Connector $fill={index === 0 ? 'transparent' : step.fill} />
            <StepIcon step={step} />
            <Connector $fill={steps[index + 1]?.fill ?? 'transparent'} />
          </Row>
          <StepLabel step={step} />
        </StepColumn>
      ))}
    </Steps>
  );
}

function StepIcon({ step }: { step: Step }): ReactElement {
  return (
    <Circle $fill={step.fill}>
      <Icon name={step.icon} size={18} color={step.fill === 'border' ? 'muted' : 'onPrimary'} />
    </Circle>
  );
}

function StepLabel({ step }: { step: Step }): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="badge" color={step.fill === 'border' ? 'muted' : 'text'} align="center">
      {t(`company.steps.${step.name}`)}
    </Text>
  );
}

const Steps = styled.View`
  flex-direction: row;
  padding-top: 6px;
`;

const StepColumn = styled.View`
  flex: 1;
  gap: 6px;
`;

const Filled = styled.View<{ $fill: ColorName }>`
  background-color: ${({ theme, $fill }) => theme.colors[$fill]};
`;

const Connector = styled(Filled)`
  flex: 1;
  height: 2px;
`;

const Circle = styled(Filled)`
  align-items: center;
  justify-content: center;
  width: 36px;
  height: 36px;
  border-radius: 18px;
`;

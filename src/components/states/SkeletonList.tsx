import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { FlexColumn, Row } from '../Flex';
import { ListGroup } from '../list/ListGroup';

const ROW_COUNT = 4;

export function SkeletonList(): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={{ opacity }}
    >
      <ListGroup>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <SkeletonRow key={index} $gap={12}>
            <Block style={{ width: 44, height: 44 }} />
            <FlexColumn $gap={8}>
              <Block style={{ width: '60%', height: 14 }} />
              <Block style={{ width: '40%', height: 10 }} />
            </FlexColumn>
          </SkeletonRow>
        ))}
      </ListGroup>
    </Animated.View>
  );
}

const SkeletonRow = styled(Row)`
  padding: 12px 14px;
`;

const Block = styled.View`
  border-radius: 12px;
  background-color: ${({ theme }) => theme.colors.neutralTint};
`;

import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';
import styled from 'styled-components/native';
import { CenteredFill } from '../Flex';
import { BrandMark } from './BrandMark';

/** Continues the native launch screen while storage is read. */
export function LaunchView(): ReactElement {
  return (
    <Background>
      <StatusBar barStyle="light-content" />
      <BrandMark size={96} />
    </Background>
  );
}

const Background = styled(CenteredFill)`
  background-color: ${({ theme }) => theme.colors.brand};
`;

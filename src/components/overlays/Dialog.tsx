import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLayout } from '../../hooks/useLayout';
import { GUTTER } from '../../theme/theme';
import { Card } from '../Card';
import { Text } from '../Text';

export function Dialog({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const { isLargeText } = useLayout();
  useAnnouncement(title);
  const contentStyle = {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: GUTTER,
    paddingTop: insets.top + GUTTER,
    paddingBottom: insets.bottom + GUTTER,
  } as const;
  return (
    <Animated.View entering={FadeIn.duration(140)} style={{ flex: 1 }}>
      <Scrim behavior="padding">
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={contentStyle}>
          <Panel role="dialog" aria-label={title}>
            <Text role="heading" variant={isLargeText ? 'row' : 'title'}>
              {title}
            </Text>
            {children}
          </Panel>
        </ScrollView>
      </Scrim>
    </Animated.View>
  );
}

const Scrim = styled.KeyboardAvoidingView`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.scrim};
`;

const Panel = styled(Card)`
  gap: 10px;
  padding: 22px ${GUTTER}px ${GUTTER}px;
  border-radius: 24px;
`;

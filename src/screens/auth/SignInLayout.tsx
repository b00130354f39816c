import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { BrandGradient } from '../../components/brand/BrandGradient';
import { BrandMark } from '../../components/brand/BrandMark';
import { Column, Row } from '../../components/Flex';
import { PageTitle } from '../../components/layout/PageTitle';
import { LightStatusBar } from '../../components/layout/ScreenFrame';
import { Text } from '../../components/Text';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { GUTTER } from '../../theme/theme';

export function SignInLayout({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // Without the hero, the fields and the main button fit above the keyboard.
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <Container behavior="padding" style={{ paddingTop: insets.top }}>
      <LightStatusBar />
      <GradientArea>
        <BrandGradient />
      </GradientArea>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        {!isKeyboardVisible && (
          <Hero>
            <Row $gap={12}>
              <BrandMark size={42} />
              <Text variant="figure" color="onDark">
                Vigenta
              </Text>
            </Row>
            <Column $gap={8}>
              <PageTitle color="onDark">{t('auth.tagline')}</PageTitle>
              <Text color="onDarkMuted">{t('auth.subtitle')}</Text>
            </Column>
          </Hero>
        )}
        <Panel style={{ paddingBottom: insets.bottom + GUTTER }}>{children}</Panel>
      </ScrollView>
    </Container>
  );
}

const Container = styled.KeyboardAvoidingView`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.brandEnd};
`;

const GradientArea = styled.View`
  position: absolute;
  top: 0;
  right: 0;
  left: 0;
  height: 100%;
`;

const Hero = styled.View`
  flex-grow: 1;
  justify-content: center;
  gap: 32px;
  padding: 36px 24px 40px;
`;

const Panel = styled.View`
  flex-grow: 1;
  gap: 12px;
  padding: 26px 24px 0;
  border-top-left-radius: 32px;
  border-top-right-radius: 32px;
  background-color: ${({ theme }) => theme.colors.card};
`;

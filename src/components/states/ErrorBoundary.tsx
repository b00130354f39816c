import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { GUTTER } from '../../theme/theme';
import { ErrorState } from './ErrorState';

/** Offers a restart of the screens after a render error, which would otherwise close the app. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <ErrorFallback onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

function ErrorFallback({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Container>
      <ErrorState message={t('errors.unexpected')} onRetry={onRetry} />
    </Container>
  );
}

const Container = styled.View`
  flex: 1;
  justify-content: center;
  padding: ${GUTTER}px;
  background-color: ${({ theme }) => theme.colors.background};
`;

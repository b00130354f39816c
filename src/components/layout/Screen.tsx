import type { ReactElement, ReactNode } from 'react';
import { Platform, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { GUTTER } from '../../theme/theme';
import { ScreenFrame } from './ScreenFrame';
import { ScreenHeader } from './ScreenHeader';

const CONTENT_GAP = 12;
const CONTENT_BOTTOM_PADDING = 24;

/** An iOS number pad has no key that closes it. */
const KEYBOARD_DISMISS_MODE = Platform.OS === 'ios' ? 'on-drag' : 'none';

/** The padding of a screen without a header. Virtualized lists apply it themselves. */
export const ROOT_CONTENT_STYLE = {
  paddingHorizontal: GUTTER,
  paddingTop: 16,
  paddingBottom: CONTENT_BOTTOM_PADDING,
};

interface ScreenProps {
  /** Adds the header with the back control. A tab's screen has none. */
  title?: string;
  headerAction?: ReactNode;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  onRefresh?(): Promise<unknown>;
  children: ReactNode;
}

export function Screen({
  title,
  headerAction,
  footer,
  onRefresh,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const bottomInset = useIsKeyboardVisible() ? 0 : insets.bottom;
  const isPushed = title !== undefined;
  const pushedContentStyle = {
    paddingTop: 4,
    paddingBottom: CONTENT_BOTTOM_PADDING + (footer ? 0 : bottomInset),
  };
  return (
    <ScreenFrame>
      {isPushed && <ScreenHeader title={title} action={headerAction} />}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={KEYBOARD_DISMISS_MODE}
        refreshControl={refreshControl}
        contentContainerStyle={[
          ROOT_CONTENT_STYLE,
          { gap: CONTENT_GAP },
          isPushed && pushedContentStyle,
        ]}
      >
        {children}
      </ScrollView>
      {footer ? (
        <Footer style={{ paddingBottom: Math.max(bottomInset, CONTENT_GAP) + 4 }}>{footer}</Footer>
      ) : null}
    </ScreenFrame>
  );
}

const Footer = styled.View`
  padding: ${CONTENT_GAP}px ${GUTTER}px 0;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.card};
`;

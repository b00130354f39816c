import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { GUTTER } from '../../theme/theme';
import { Text } from '../Text';

const SPRING_CONFIG = { duration: 280, dampingRatio: 1 };

interface SheetProps {
  title: string;
  onDismiss(): void;
  children: ReactNode;
}

export function Sheet({ title, onDismiss, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  useAnnouncement(title);
  return (
    <BottomSheet
      enablePanDownToClose
      topInset={insets.top + GUTTER}
      animationConfigs={SPRING_CONFIG}
      onClose={onDismiss}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <BottomSheetScrollView>
        <Content role="dialog" aria-label={title} style={{ paddingBottom: insets.bottom + GUTTER }}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {children}
        </Content>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

// The library's own backdrop, background and handle have English accessibility labels.
function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
      accessibilityHint={t('common.close')}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <Background style={style} />;
}

function SheetHandle(): ReactElement {
  return <Handle />;
}

const Background = styled.View`
  border-top-left-radius: 32px;
  border-top-right-radius: 32px;
  background-color: ${({ theme }) => theme.colors.card};
`;

const Handle = styled.View`
  align-self: center;
  width: 40px;
  height: 4px;
  margin: 10px 0;
  border-radius: 2px;
  background-color: ${({ theme }) => theme.colors.controlBorder};
`;

const Content = styled.View`
  gap: 14px;
  padding: 8px ${GUTTER}px 0;
`;

import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { createRequiredContext } from '../../hooks/createRequiredContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { FlexColumn } from '../Flex';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const TOAST_KINDS = {
  success: { icon: 'checkmark-circle', tone: 'success', durationMs: 2200 },
  error: { icon: 'alert-circle', tone: 'danger', durationMs: 6000 },
  notice: { icon: 'notifications', tone: 'accent', durationMs: 8000 },
} as const;

interface ToastContent {
  kind: keyof typeof TOAST_KINDS;
  title: string;
  body?: string;
  onPress?(): void;
}

interface ToastEntry extends ToastContent {
  id: number;
  dismiss(): void;
}

interface Toasts {
  /** Resolves when the toast has left the screen. */
  showToast(content: ToastContent): Promise<void>;
}

const [ToastsProvider, useToasts] = createRequiredContext<Toasts>('Toasts');
export { useToasts };

export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const [entries, setEntries] = useState<ToastEntry[]>([]);
  const nextIdRef = useRef(0);

  const toasts = useMemo<Toasts>(
    () => ({
      showToast: (content) =>
        new Promise((resolve) => {
          const id = nextIdRef.current++;
          function dismiss(): void {
            setEntries((current) => current.filter((entry) => entry.id !== id));
            resolve();
          }
          // A new toast replaces earlier feedback, but never a notice, which is shown only once.
          setEntries((current) => [
            ...current.filter(({ kind }) => kind === 'notice'),
            { ...content, id, dismiss },
          ]);
        }),
    }),
    [],
  );

  return (
    <ToastsProvider value={toasts}>
      {children}
      <ToastStack style={{ top: insets.top + 8 }}>
        {entries.map((entry) => (
          <Toast key={entry.id} {...entry} />
        ))}
      </ToastStack>
    </ToastsProvider>
  );
}

function Toast({ kind, title, body, onPress, dismiss }: ToastEntry): ReactElement {
  const { icon, tone, durationMs } = TOAST_KINDS[kind];
  useAnnouncement(title);
  useEffect(() => {
    const timer = setTimeout(dismiss, durationMs);
    return () => clearTimeout(timer);
  }, [dismiss, durationMs]);

  function handlePress(): void {
    dismiss();
    onPress?.();
  }

  return (
    <Animated.View role="alert" entering={FadeInUp.duration(180)}>
      <Panel onPress={handlePress}>
        <IconTile icon={icon} tone={tone} size={36} />
        <FlexColumn>
          <Text variant="action">{title}</Text>
          {body ? (
            <Text variant="caption" color="muted">
              {body}
            </Text>
          ) : null}
        </FlexColumn>
      </Panel>
    </Animated.View>
  );
}

const ToastStack = styled.View`
  position: absolute;
  right: 12px;
  left: 12px;
  gap: 8px;
`;

const Panel = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  padding: 10px 12px;
  border-radius: 16px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.card};
  box-shadow: 0 6px 16px ${({ theme }) => theme.colors.shadow};
  elevation: 8;
`;

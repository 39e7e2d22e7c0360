import { createContext, useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getErrorMessage } from '../../services/errorMessages';
import { createThemedStyles, radius, size, spacing } from '../../theme';
import { useRequiredContext } from '../../utils/context';
import { Column } from './Layout';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const TOAST_DURATION_MS = 5000;
const BRIEF_TOAST_DURATION_MS = 2000;
const BRIEF_MESSAGE_LENGTH = 30;
/** Clears the tab bar and a screen's action bar. */
const BOTTOM_OFFSET = 88;

interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

interface Toasts {
  showToast(message: string, action?: Toast['action']): void;
  showError(error: unknown): void;
}

const ToastContext = createContext<Toasts | null>(null);

export function useToast(): Toasts {
  return useRequiredContext(ToastContext, 'ToastContext');
}

export function ToastProvider({ children }: PropsWithChildren) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);
  const bottomInset = Math.max(
    insets.bottom,
    useKeyboardState(state => state.height),
  );
  useAnnouncement(toast?.message);

  const toasts = useMemo<Toasts>(
    () => ({
      showToast: (message, action) => setToast({ message, action }),
      showError: error => setToast({ message: getErrorMessage(error) }),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const isBrief = !toast.action && toast.message.length <= BRIEF_MESSAGE_LENGTH;
    const timer = setTimeout(
      () => setToast(null),
      isBrief ? BRIEF_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={toasts}>
      {children}
      {toast && (
        <View role="status" style={[styles.toast, { bottom: bottomInset + BOTTOM_OFFSET }]}>
          <Column flex style={styles.message}>
            <Text variant="label" color="background">
              {toast.message}
            </Text>
          </Column>
          {toast.action && (
            <PressableScale onPress={runAction} style={styles.action}>
              <Text variant="bodyStrong" color="background" style={styles.actionLabel}>
                {toast.action.label}
              </Text>
            </PressableScale>
          )}
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  toast: {
    ...floatingShadow,
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.button,
    backgroundColor: colors.text,
    pointerEvents: 'box-none',
  },
  message: { paddingVertical: spacing.md },
  action: { minHeight: size.touchTarget, minWidth: size.touchTarget, justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
}));

import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard, ScrollView } from 'react-native';
import { useRequiredContext } from '../../utils/context';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { ListRow } from './ListRow';
import { SheetPanel } from './Sheet';
import { Text } from './Text';

export interface MenuItem {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  isSelected?: boolean;
  onPress(): void;
}

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface Dialogs {
  showMenu(title: string, items: MenuItem[]): void;
  confirmAction(confirmation: Confirmation): Promise<boolean>;
}

interface OpenDialog {
  title: string;
  content: ReactNode;
  onClose(): void;
}

const DialogContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
  return useRequiredContext(DialogContext, 'DialogContext');
}

function MenuContent({ items, onClose }: { items: MenuItem[]; onClose(): void }) {
  return (
    <ScrollView>
      {items.map(({ label, description, icon, isDestructive, isSelected, onPress }, index) => (
        <ListRow
          key={index}
          title={label}
          subtitle={description}
          icon={icon}
          isDestructive={isDestructive}
          trailing={isSelected ? <Icon name="checkmark-circle" size={24} color="accent" /> : null}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </ScrollView>
  );
}

function ConfirmationContent({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onAnswer,
}: Confirmation & { onAnswer(isConfirmed: boolean): void }) {
  return (
    <>
      <Text color="textMuted">{message}</Text>
      <Button
        variant={isDestructive ? 'destructive' : 'primary'}
        label={confirmLabel}
        onPress={() => onAnswer(true)}
      />
      <Button variant="neutral" label={cancelLabel} onPress={() => onAnswer(false)} />
    </>
  );
}

/** Renders in the view tree, not in a Modal: iOS cannot present a picker while a Modal is closing. */
export function DialogProvider({ children }: PropsWithChildren) {
  const [dialog, setDialog] = useState<OpenDialog | null>(null);

  const dialogs = useMemo<Dialogs>(() => {
    const closeDialog = () => setDialog(null);
    return {
      showMenu: (title, items) =>
        setDialog({
          title,
          onClose: closeDialog,
          content: <MenuContent items={items} onClose={closeDialog} />,
        }),
      confirmAction: confirmation =>
        new Promise(resolve => {
          function handleAnswer(isConfirmed: boolean): void {
            closeDialog();
            resolve(isConfirmed);
          }
          setDialog({
            title: confirmation.title,
            onClose: () => handleAnswer(false),
            content: <ConfirmationContent {...confirmation} onAnswer={handleAnswer} />,
          });
        }),
    };
  }, []);

  useEffect(() => {
    if (!dialog) {
      return undefined;
    }
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dialog.onClose();
      return true;
    });
    return () => subscription.remove();
  }, [dialog]);

  return (
    <DialogContext value={dialogs}>
      <Column flex collapsable={false} aria-hidden={dialog !== null}>
        {children}
      </Column>
      {dialog && (
        <SheetPanel key={dialog.title} title={dialog.title} onClose={dialog.onClose}>
          {dialog.content}
        </SheetPanel>
      )}
    </DialogContext>
  );
}

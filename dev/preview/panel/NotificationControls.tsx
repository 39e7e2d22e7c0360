import { useSyncExternalStore } from 'react';
import { previewServices } from '../previewServices';
import { PanelSection } from './controls';

const VISIBLE_COUNT = 3;

export function NotificationControls() {
  const { notifier, push } = previewServices;
  const notifications = useSyncExternalStore(
    notifier.changeListeners.subscribe,
    () => notifier.shownNotifications,
  );
  return (
    <PanelSection title="Notifications">
      <button onClick={() => push.emitScriptedMessage()}>Send a scripted notification</button>
      {notifications.slice(-VISIBLE_COUNT).map(({ title, body, path }, index) => (
        <button key={index} onClick={() => notifier.tapListeners.emit(path)}>
          <b>{title}</b> {body}
        </button>
      ))}
    </PanelSection>
  );
}

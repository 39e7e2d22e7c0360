import type { BluetoothState } from '../../platform/bluetooth';
import type { ConnectionFailure } from '../../services/obd/failures';
import type { NoticeContent } from './AdapterNotice';

export const BLUETOOTH_NOTICES: Record<Exclude<BluetoothState, 'on'> | 'checking', NoticeContent> =
  {
    checking: {
      icon: 'bluetooth',
      title: 'Connect your adapter',
      message: 'Hoodpin uses Bluetooth to talk to the OBD2 adapter in your car.',
    },
    unauthorized: {
      icon: 'lock-closed',
      iconColor: 'warning',
      title: 'Allow Bluetooth',
      message: 'Hoodpin needs permission to find your OBD2 adapter and talk to it.',
    },
    off: {
      icon: 'bluetooth',
      iconColor: 'textMuted',
      title: 'Bluetooth is off',
      message:
        "Turn it on in your phone's settings, and the search for your adapter will start by itself.",
    },
    unsupported: {
      icon: 'close',
      iconColor: 'danger',
      title: "This phone can't connect",
      message: "Scanning a car needs Bluetooth LE, which this phone doesn't have.",
    },
  };

export const FAILURE_NOTICES: Record<ConnectionFailure, NoticeContent> = {
  unreachable: {
    icon: 'alert',
    iconColor: 'danger',
    title: "Couldn't connect",
    message: 'Move closer to the adapter, and close any other app that may be using it.',
  },
  notAdapter: {
    icon: 'help',
    iconColor: 'warning',
    title: 'Not an OBD2 adapter',
    message:
      "It didn't answer like an ELM327 adapter. If it is one, unplug it and plug it back in.",
  },
  ignitionOff: {
    icon: 'key',
    iconColor: 'warning',
    title: 'Turn the ignition on',
    message: "The adapter works, but the car isn't answering. The engine can stay off.",
  },
  disconnected: {
    icon: 'unlink',
    iconColor: 'danger',
    title: 'Adapter disconnected',
    message: "Check that it's pushed all the way into the port and that your phone is nearby.",
  },
};

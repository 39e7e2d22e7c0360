import { Linking, Share } from 'react-native';
import type { LinkService } from '../device';
import NativeWidgets from './specs/NativeWidgets';

export const links: LinkService = {
  subscribe(listener) {
    Linking.getInitialURL().then(url => url && listener(url));
    const subscription = Linking.addEventListener('url', event => listener(event.url));
    NativeWidgets.startLinkDelivery();
    return () => subscription.remove();
  },
  openUrl: url => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  async shareText(message) {
    await Share.share({ message });
  },
};

import { useDialogs, useToast, type IconName } from '../components/ui';
import type { LocalMedia, MediaPickOptions } from '../platform/media';
import { useServices } from '../platform/services';
import { LIMITS } from '../services/api/generated/limits';
import { getMediaLimitMessage } from '../services/media/mediaLimits';
import { formatCount } from '../utils/text';

const CHOICES: (Omit<MediaPickOptions, 'maxCount'> & { label: string; icon: IconName })[] = [
  { label: 'Choose photos', icon: 'images-outline', source: 'library', type: 'photo' },
  { label: 'Take a photo', icon: 'camera-outline', source: 'camera', type: 'photo' },
  { label: 'Choose a video', icon: 'film-outline', source: 'library', type: 'video' },
  { label: 'Record a video', icon: 'videocam-outline', source: 'camera', type: 'video' },
];

interface MediaRequest {
  maxPhotoCount: number;
  allowsVideo?: boolean;
  /** Receives one or more photos, or one video, within the limits. */
  onPick(items: LocalMedia[]): void | Promise<void>;
}

/** Returns a function that asks for the source, opens the picker, and explains any refused file. */
export function useMediaPicker(): (request: MediaRequest) => void {
  const { mediaPicker, links } = useServices();
  const { showMenu } = useDialogs();
  const { showToast, showError } = useToast();

  async function pickMedia(
    options: MediaPickOptions,
    onPick: MediaRequest['onPick'],
  ): Promise<void> {
    const items = await mediaPicker.pickMedia({ ...options, maxVideoSeconds: LIMITS.videoSeconds });
    if (items === 'permission_denied') {
      showToast('Hoodpin needs camera access for that.', {
        label: 'Settings',
        onPress: () => links.openSettings(),
      });
      return;
    }
    const limitMessage = items.map(getMediaLimitMessage).find(Boolean);
    if (limitMessage) {
      showToast(limitMessage);
    } else if (items.length > options.maxCount) {
      showToast(`There was room for ${formatCount(options.maxCount, 'more photo')}.`);
    }
    const acceptedItems = items
      .filter(item => !getMediaLimitMessage(item))
      .slice(0, options.maxCount);
    if (acceptedItems.length > 0) {
      await onPick(acceptedItems);
    }
  }

  return ({ maxPhotoCount, allowsVideo, onPick }) => {
    const menuItems = CHOICES.filter(({ type }) => allowsVideo || type === 'photo').map(
      ({ label, icon, source, type }) => ({
        label: maxPhotoCount === 1 ? label.replace('photos', 'a photo') : label,
        icon,
        onPress: () =>
          pickMedia({ source, type, maxCount: type === 'photo' ? maxPhotoCount : 1 }, onPick).catch(
            showError,
          ),
      }),
    );
    showMenu(allowsVideo ? 'Add a photo or video' : 'Add a photo', menuItems);
  };
}

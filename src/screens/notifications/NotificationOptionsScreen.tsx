import { useEffect, useState } from 'react';
import { NOTIFICATION_KINDS } from '../../components/notifications/notificationKinds';
import {
  Banner,
  LoadingScreen,
  RowGroup,
  RowSkeletons,
  Screen,
  ScreenHeader,
  ScrollContent,
  SwitchRow,
  Text,
  useToast,
} from '../../components/ui';
import { useServices } from '../../platform/services';
import {
  api,
  useGetNotificationOptionsQuery,
  useSaveNotificationOptionsMutation,
  type NotificationKind,
} from '../../services/api/generated/endpoints';
import { selectIsForeground } from '../../store/deviceSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

function PermissionBanner() {
  const { notifier, links } = useServices();
  const isForeground = useAppSelector(selectIsForeground);
  const [isGranted, setIsGranted] = useState(true);

  useEffect(() => {
    notifier.getPermission().then(permission => setIsGranted(permission === 'granted'));
  }, [notifier, isForeground]);

  return isGranted ? null : (
    <Banner
      icon="notifications-off-outline"
      message="Your phone isn't showing Hoodpin's notifications."
      actions={[{ label: 'Settings', onPress: () => links.openSettings() }]}
    />
  );
}

export function NotificationOptionsScreen() {
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const { data: options, error, refetch } = useGetNotificationOptionsQuery();
  const [saveOptions] = useSaveNotificationOptionsMutation();

  async function saveMutedKinds(mutedKinds: NotificationKind[]): Promise<void> {
    const patch = dispatch(
      api.util.updateQueryData('getNotificationOptions', undefined, () => ({ mutedKinds })),
    );
    const result = await saveOptions({ notificationOptions: { mutedKinds } });
    if (result.error) {
      patch.undo();
      showError(result.error);
    }
  }

  if (!options) {
    return (
      <LoadingScreen
        title="Notification options"
        error={error}
        onRetry={refetch}
        skeleton={<RowSkeletons count={5} />}
      />
    );
  }
  const { mutedKinds } = options;
  return (
    <Screen>
      <ScreenHeader title="Notification options" />
      <ScrollContent>
        <PermissionBanner />
        <RowGroup title="Notify me about">
          {Object.values(NOTIFICATION_KINDS).map(({ kind, ...rowProps }) => (
            <SwitchRow
              key={kind}
              {...rowProps}
              value={!mutedKinds.includes(kind)}
              onChange={isEnabled =>
                saveMutedKinds(
                  isEnabled
                    ? mutedKinds.filter(mutedKind => mutedKind !== kind)
                    : [...mutedKinds, kind],
                )
              }
            />
          ))}
        </RowGroup>
        <Text variant="caption" color="textMuted">
          Meet reminders arrive at any time. The others arrive while Hoodpin is open, and wait in
          your inbox otherwise.
        </Text>
      </ScrollContent>
    </Screen>
  );
}

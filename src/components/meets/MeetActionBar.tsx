import { useLocationWatch } from '../../hooks/useLocationWatch';
import { useNow } from '../../hooks/useNow';
import { useUnits } from '../../hooks/usePreferences';
import { useServices } from '../../platform/services';
import {
  useCheckInMutation,
  useCheckOutMutation,
  useDeleteRsvpMutation,
  useSaveRsvpMutation,
  type Meet,
} from '../../services/api/generated/endpoints';
import { getCheckInDisabledReason } from '../../services/meets/checkInRules';
import { selectFix, selectIsOnline } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import type { Coordinates } from '../../utils/geo';
import { Button, Icon, Row, Text, useToast } from '../ui';

function RsvpButton({ meet }: { meet: Meet }) {
  const { showError } = useToast();
  const [saveRsvp, saveState] = useSaveRsvpMutation();
  const [deleteRsvp, deleteState] = useDeleteRsvpMutation();

  return meet.isGoing ? (
    <Button
      flex
      variant="secondary"
      icon="checkmark-circle"
      label="Going"
      isLoading={deleteState.isLoading}
      onPress={() => deleteRsvp({ meetId: meet.id }).unwrap().catch(showError)}
    />
  ) : (
    <Button
      flex
      label="RSVP"
      disabled={meet.status === 'ended'}
      isLoading={saveState.isLoading}
      onPress={() => saveRsvp({ meetId: meet.id, body: {} }).unwrap().catch(showError)}
    />
  );
}

export function MeetActionBar({ meet }: { meet: Meet }) {
  const { haptics } = useServices();
  const { showError } = useToast();
  const { permission, enableLocation } = useLocationWatch();
  const fix = useAppSelector(selectFix);
  const isOnline = useAppSelector(selectIsOnline);
  const [checkIn, checkInState] = useCheckInMutation();
  const [checkOut, checkOutState] = useCheckOutMutation();
  const disabledReason = getCheckInDisabledReason({
    meet,
    permission,
    fix,
    isOnline,
    nowMs: useNow(1000),
    units: useUnits(),
  });

  function submitCheckIn({ lat, lng }: Coordinates): void {
    checkIn({ meetId: meet.id, body: { lat, lng } })
      .unwrap()
      .then(() => haptics.playPattern('success'), showError);
  }

  return (
    <>
      {disabledReason !== null && !meet.isCheckedIn && (
        <Row gap="sm" justify="center">
          <Icon name="navigate-circle-outline" size={16} color="textMuted" />
          <Text variant="caption" color="textMuted">
            {disabledReason}
          </Text>
          {permission === 'denied' && (
            <Button variant="link" isCompact label="Allow" onPress={enableLocation} />
          )}
        </Row>
      )}
      <Row gap="md">
        <RsvpButton meet={meet} />
        {meet.isCheckedIn ? (
          <Button
            flex
            variant="neutral"
            label="Check out"
            isLoading={checkOutState.isLoading}
            onPress={() => checkOut({ meetId: meet.id }).unwrap().catch(showError)}
          />
        ) : (
          <Button
            flex
            label="Check in"
            disabled={disabledReason !== null}
            isLoading={checkInState.isLoading}
            onPress={() => fix && submitCheckIn(fix)}
          />
        )}
      </Row>
    </>
  );
}

import { useLocationWatch } from '../../hooks/useLocationWatch';
import { useNow } from '../../hooks/useNow';
import { useUnits } from '../../hooks/usePreferences';
import { useServices } from '../../platform/services';
import type { Meet } from '../../services/api/generated/endpoints';
import { getCheckInDisabledReason, PERMISSION_REASON } from '../../services/meets/checkInRules';
import {
  useCheckInMutation,
  useCheckOutMutation,
  useDeleteRsvpMutation,
  useSaveRsvpMutation,
} from '../../services/meets/meetApi';
import { selectFix, selectIsOnline } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { selectMeetCarId } from '../../store/meets/meetSelectors';
import type { Coordinates } from '../../utils/geo';
import { Button, Icon, Row, Text, useToast } from '../ui';

function RsvpButton({ meet, isMainAction }: { meet: Meet; isMainAction: boolean }) {
  const { haptics } = useServices();
  const { showError } = useToast();
  const carId = useAppSelector(state => selectMeetCarId(state, meet));
  const [saveRsvp, saveState] = useSaveRsvpMutation();
  const [deleteRsvp, deleteState] = useDeleteRsvpMutation();

  function toggleRsvp(): void {
    // Two requests in flight could reach the server in either order.
    if (saveState.isLoading || deleteState.isLoading) {
      return;
    }
    haptics.playPattern('selection');
    const request = meet.isGoing
      ? deleteRsvp({ meetId: meet.id })
      : saveRsvp({ meetId: meet.id, body: { carId } });
    request.unwrap().catch(showError);
  }

  return (
    <Button
      flex
      variant={isMainAction && !meet.isGoing ? 'primary' : 'secondary'}
      icon={meet.isGoing ? 'checkmark-circle' : undefined}
      label={meet.isGoing ? 'Going' : 'RSVP'}
      onPress={toggleRsvp}
    />
  );
}

function CheckInButton({ meet, disabled }: { meet: Meet; disabled: boolean }) {
  const { haptics } = useServices();
  const { showError } = useToast();
  const fix = useAppSelector(selectFix);
  const carId = useAppSelector(state => selectMeetCarId(state, meet));
  const [checkIn, { isLoading }] = useCheckInMutation();

  function submitCheckIn({ lat, lng }: Coordinates): void {
    checkIn({ meetId: meet.id, body: { lat, lng, carId } })
      .unwrap()
      .then(() => haptics.playPattern('success'), showError);
  }

  return (
    <Button
      flex
      icon={disabled ? undefined : 'location'}
      label="Check in"
      disabled={disabled}
      isLoading={isLoading}
      onPress={() => fix && submitCheckIn(fix)}
    />
  );
}

function CheckOutButton({ meetId }: { meetId: string }) {
  const { showError } = useToast();
  const [checkOut, { isLoading }] = useCheckOutMutation();
  return (
    <Button
      flex
      variant="neutral"
      icon="exit-outline"
      label="Check out"
      isLoading={isLoading}
      onPress={() => checkOut({ meetId }).unwrap().catch(showError)}
    />
  );
}

/** The actions of a meet that has not ended. */
export function MeetActionBar({ meet }: { meet: Meet }) {
  const { permission, enableLocation } = useLocationWatch();
  const disabledReason = getCheckInDisabledReason({
    meet,
    permission,
    fix: useAppSelector(selectFix),
    isOnline: useAppSelector(selectIsOnline),
    nowMs: useNow(1000),
    units: useUnits(),
  });
  const isCheckInBlocked = disabledReason !== null && !meet.isCheckedIn;

  return (
    <>
      {isCheckInBlocked && (
        <Row gap="sm" justify="center">
          <Icon name="navigate-circle-outline" size={16} color="textMuted" />
          <Text variant="caption" color="textMuted">
            {disabledReason}
          </Text>
          {disabledReason === PERMISSION_REASON && (
            <Button variant="link" isCompact label="Allow" onPress={enableLocation} />
          )}
        </Row>
      )}
      <Row gap="md">
        <RsvpButton meet={meet} isMainAction={isCheckInBlocked} />
        {meet.isCheckedIn ? (
          <CheckOutButton meetId={meet.id} />
        ) : (
          <CheckInButton meet={meet} disabled={isCheckInBlocked} />
        )}
      </Row>
    </>
  );
}

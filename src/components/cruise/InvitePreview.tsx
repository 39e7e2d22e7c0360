import { useUnits } from '../../hooks/usePreferences';
import { useJoinCruiseMutation, type CruiseInvite } from '../../services/api/generated/endpoints';
import { getErrorMessage } from '../../services/errorMessages';
import { selectCurrentCruise } from '../../store/cruise/cruiseSlice';
import { useAppSelector } from '../../store/hooks';
import { formatDistance } from '../../utils/distance';
import { formatCount, joinDetails } from '../../utils/text';
import {
  Avatar,
  Banner,
  Button,
  Card,
  Column,
  Icon,
  ListRow,
  Row,
  RowGroup,
  Screen,
  ScreenHeader,
  ScrollContent,
  Text,
} from '../ui';
import { CruiseStatusBadge } from './CruiseStatusBadge';
import { RouteMap } from './RouteMap';

const MAP_HEIGHT = 220;

interface InvitePreviewProps {
  invite: CruiseInvite;
  onOpenCruise(cruiseId: string): void;
}

/** The consent sits beside the button, so that it is read on any screen size. */
function JoinActions({ invite, onOpenCruise }: InvitePreviewProps) {
  const currentCruise = useAppSelector(selectCurrentCruise);
  const [joinCruise, { error, isLoading }] = useJoinCruiseMutation();

  async function joinAndOpen(): Promise<void> {
    const { data: cruise } = await joinCruise({ body: { inviteCode: invite.inviteCode } });
    if (cruise) {
      onOpenCruise(cruise.id);
    }
  }

  if (currentCruise) {
    return (
      <>
        {currentCruise.id !== invite.id && (
          <Banner message="You're already in another cruise. Leave it to join this one." />
        )}
        <Button label="Open your cruise" onPress={() => onOpenCruise(currentCruise.id)} />
      </>
    );
  }
  return (
    <>
      {error ? <Banner tone="danger" message={getErrorMessage(error)} /> : null}
      <Row gap="sm">
        <Icon name="location" color="accent" />
        <Text variant="caption">
          Everyone in this cruise, and anyone who joins later, sees your live position while it
          runs.
        </Text>
      </Row>
      <Button label="Join and share position" isLoading={isLoading} onPress={joinAndOpen} />
    </>
  );
}

export function InvitePreview({ invite, onOpenCruise }: InvitePreviewProps) {
  const units = useUnits();
  const { lead } = invite;
  return (
    <Screen footer={<JoinActions invite={invite} onOpenCruise={onOpenCruise} />}>
      <ScreenHeader title="Join a cruise" backIcon="close" />
      <ScrollContent>
        <Card>
          <Column gap="xs" padding="lg">
            <Text role="heading" variant="heading">
              {invite.name}
            </Text>
            <Row gap="sm">
              <CruiseStatusBadge status={invite.status} />
              <Text color="textMuted">
                {joinDetails(
                  formatDistance(invite.lengthMeters, units),
                  formatCount(invite.memberCount, 'car'),
                )}
              </Text>
            </Row>
          </Column>
          <RouteMap route={invite.route} height={MAP_HEIGHT} />
        </Card>
        <RowGroup>
          <ListRow
            title={`Led by ${lead.displayName}`}
            subtitle={`@${lead.handle}`}
            leading={<Avatar name={lead.displayName} imageUrl={lead.avatarUrl} />}
          />
          <ListRow
            icon="shield-checkmark-outline"
            title="Pause or leave at any time"
            subtitle="Sharing continues while you use other apps, and stops when the cruise ends."
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}

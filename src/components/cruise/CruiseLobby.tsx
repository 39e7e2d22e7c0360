import { useCruiseExit } from '../../hooks/cruise/useCruiseExit';
import { useStartCruiseMutation, type Cruise } from '../../services/api/generated/endpoints';
import { selectMe } from '../../store/account/accountSlice';
import { useAppSelector } from '../../store/hooks';
import {
  Banner,
  Button,
  Card,
  Column,
  OfflineBanner,
  Row,
  Screen,
  ScreenHeader,
  ScrollContent,
  Text,
  useToast,
} from '../ui';
import { CruiseRoster } from './CruiseRoster';
import { InviteCard } from './InviteCard';
import { LocationPrompt } from './LocationPrompt';
import { RouteMap } from './RouteMap';
import { RouteStats } from './RouteStats';

const MAP_HEIGHT = 200;

export function CruiseLobby({ cruise }: { cruise: Cruise }) {
  const { showError } = useToast();
  const isLead = useAppSelector(selectMe).id === cruise.leadId;
  const [startCruise, { isLoading: isStarting }] = useStartCruiseMutation();
  const { confirmExit, isExiting } = useCruiseExit(cruise);
  const needsSweep = isLead && cruise.members.length > 1 && cruise.sweepId === null;

  return (
    <Screen
      footer={
        <Row gap="md">
          <Button variant="danger" label="Leave" isLoading={isExiting} onPress={confirmExit} />
          {isLead ? (
            <Button
              flex
              icon="navigate"
              label="Start cruise"
              isLoading={isStarting}
              onPress={() => startCruise({ cruiseId: cruise.id }).unwrap().catch(showError)}
            />
          ) : (
            <Column flex>
              <Text variant="bodyStrong" color="textMuted" align="center">
                Waiting for the lead to start
              </Text>
            </Column>
          )}
        </Row>
      }
    >
      <ScreenHeader title="Lobby" />
      <OfflineBanner />
      <ScrollContent>
        <Column gap="xs">
          <Text role="heading" variant="heading">
            {cruise.name}
          </Text>
          <Text color="textMuted">Positions are shared after the start.</Text>
        </Column>
        <LocationPrompt />
        <InviteCard cruise={cruise} />
        <CruiseRoster cruise={cruise} />
        {needsSweep && (
          <Banner
            tone="accent"
            icon="flag-outline"
            message="Tap a driver to make them the sweep."
          />
        )}
        <Card>
          <RouteMap route={cruise.route} height={MAP_HEIGHT} />
          <Row padding="md">
            <RouteStats route={cruise.route} />
          </Row>
        </Card>
      </ScrollContent>
    </Screen>
  );
}

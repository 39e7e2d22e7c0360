import { StackActions, useNavigation } from '@react-navigation/native';
import { useHostActions } from '../../hooks/meets/useHostActions';
import type { Meet } from '../../services/api/generated/endpoints';
import { selectMe } from '../../store/account/accountSlice';
import { useAppSelector } from '../../store/hooks';
import { Button, Row, type IconName } from '../ui';

/** The actions of a meet that has ended or was cancelled. */
export function EndedMeetActions({ meet }: { meet: Meet }) {
  const navigation = useNavigation();
  const { hostAgain } = useHostActions(meet);
  const isHost = useAppSelector(state => selectMe(state).id === meet.hostId);

  function getFollowUpAction(): { label: string; icon: IconName; onPress(): void } {
    if (meet.nextMeetId) {
      const openNextMeet = StackActions.replace('MeetDetail', { meetId: meet.nextMeetId });
      return {
        label: 'Next meet',
        icon: 'repeat',
        onPress: () => navigation.dispatch(openNextMeet),
      };
    }
    if (isHost) {
      return { label: 'Host again', icon: 'copy-outline', onPress: hostAgain };
    }
    const openMap = StackActions.popTo('Tabs', { screen: 'Map' });
    return {
      label: 'Find a meet',
      icon: 'map-outline',
      onPress: () => navigation.dispatch(openMap),
    };
  }

  return (
    <Row gap="md">
      <Button flex variant={meet.isCancelled ? 'primary' : 'secondary'} {...getFollowUpAction()} />
      {!meet.isCancelled && (
        <Button
          flex
          icon="images-outline"
          label="Post recap"
          onPress={() => navigation.navigate('PostComposer', { meetId: meet.id })}
        />
      )}
    </Row>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useGroupActions } from '../../hooks/messages/useGroupActions';
import type { Thread } from '../../services/api/generated/endpoints';
import { LIMITS } from '../../services/api/generated/limits';
import { selectMe } from '../../store/account/accountSlice';
import { useAppSelector } from '../../store/hooks';
import { joinDetails } from '../../utils/text';
import { UserRow } from '../profile/UserRow';
import { Button, IconButton, IconCircle, ListRow, RowGroup } from '../ui';

export function GroupMembers({ group }: { group: Thread }) {
  const navigation = useNavigation();
  const me = useAppSelector(selectMe);
  const { leaveGroup, removeMember } = useGroupActions(group);

  return (
    <>
      <RowGroup title="Members">
        {group.memberCount < LIMITS.groupMemberCount && (
          <ListRow
            title="Add people"
            subtitle="They can read earlier messages"
            leading={<IconCircle name="person-add-outline" size={48} />}
            onPress={() => navigation.navigate('AddGroupMembers', { group })}
          />
        )}
        {group.members.map(member => (
          <UserRow
            key={member.id}
            user={member}
            detail={joinDetails(
              member.id === me.id && 'You',
              member.id === group.adminId && 'Admin',
            )}
            onPress={member.id === me.id ? null : undefined}
            trailing={
              group.adminId === me.id && member.id !== me.id ? (
                <IconButton
                  variant="plain"
                  icon="remove-circle-outline"
                  label={`Remove ${member.displayName}`}
                  onPress={() => removeMember(member)}
                />
              ) : undefined
            }
          />
        ))}
      </RowGroup>
      <Button variant="danger" icon="exit-outline" label="Leave group" onPress={leaveGroup} />
    </>
  );
}

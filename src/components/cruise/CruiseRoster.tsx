import { useMemberMenu } from '../../hooks/cruise/useMemberMenu';
import type { Cruise } from '../../services/api/generated/endpoints';
import { selectMe } from '../../store/account/accountSlice';
import { useAppSelector } from '../../store/hooks';
import { CRUISE_ROLES } from '../../theme/cruise';
import { formatCarTitle } from '../../utils/carName';
import { Avatar, Badge, ListRow, RowGroup } from '../ui';

/** The members in the order in which they joined. */
export function CruiseRoster({ cruise }: { cruise: Cruise }) {
  const me = useAppSelector(selectMe);
  const openMemberMenu = useMemberMenu(cruise);
  return (
    <RowGroup title={`Drivers · ${cruise.members.length}`}>
      {cruise.members.map(member => {
        const { user, car } = member;
        const role = CRUISE_ROLES[member.role];
        const isMe = user.id === me.id;
        return (
          <ListRow
            key={user.id}
            title={isMe ? 'You' : user.displayName}
            subtitle={car ? formatCarTitle(car) : `@${user.handle}`}
            leading={<Avatar name={user.displayName} imageUrl={user.avatarUrl} />}
            trailing={role && <Badge label={role.label} tone={role.tone} isUppercase />}
            onPress={isMe ? undefined : () => openMemberMenu(member)}
          />
        );
      })}
    </RowGroup>
  );
}

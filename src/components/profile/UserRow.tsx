import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { UserSummary } from '../../services/api/generated/endpoints';
import { joinDetails } from '../../utils/text';
import { Avatar, ListRow } from '../ui';

interface UserRowProps {
  user: UserSummary;
  /** Follows the handle, such as "Admin". */
  detail?: string;
  /** A button or a check mark. Defaults to a chevron. */
  trailing?: ReactNode;
  /** Defaults to opening the profile. With null the row is not pressable. */
  onPress?: (() => void) | null;
}

export function UserRow({ user, detail, trailing, onPress }: UserRowProps) {
  const navigation = useNavigation();

  function openProfile(): void {
    navigation.dispatch(StackActions.push('UserProfile', { userId: user.id }));
  }

  return (
    <ListRow
      title={user.displayName}
      subtitle={joinDetails(`@${user.handle}`, detail)}
      leading={<Avatar name={user.displayName} imageUrl={user.avatarUrl} size={48} />}
      trailing={trailing}
      onPress={onPress === null ? undefined : (onPress ?? openProfile)}
    />
  );
}

import { MemberProfile } from '../../components/profile/MemberProfile';
import { MyProfile } from '../../components/profile/MyProfile';
import type { RootStackScreenProps } from '../../navigation/types';
import { selectMe } from '../../store/account/accountSlice';
import { useAppSelector } from '../../store/hooks';

export function UserProfileScreen({ route }: RootStackScreenProps<'UserProfile'>) {
  const { userId } = route.params;
  const isMine = useAppSelector(state => selectMe(state).id === userId);
  return isMine ? <MyProfile hasBackButton /> : <MemberProfile key={userId} userId={userId} />;
}

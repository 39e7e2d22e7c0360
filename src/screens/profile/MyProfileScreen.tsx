import { MyProfile } from '../../components/profile/MyProfile';

export function MyProfileScreen() {
  return <MyProfile />;
}

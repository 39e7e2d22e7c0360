import { useNavigation } from '@react-navigation/native';
import { usePrivacySetting } from '../../hooks/people/usePrivacySetting';
import { useGetFollowRequestCountQuery } from '../../services/api/generated/endpoints';
import { formatNumber } from '../../utils/locale';
import { ListRow, RowGroup, SwitchRow } from '../ui';

export function PrivacySettings() {
  const navigation = useNavigation();
  const { isPrivate, changePrivacy } = usePrivacySetting();
  const requestCount = useGetFollowRequestCountQuery().data?.requestCount;

  return (
    <RowGroup title="Privacy">
      <SwitchRow
        icon="lock-closed"
        title="Private profile"
        subtitle="Only followers you approve see your cars, posts and check-ins"
        value={isPrivate}
        onChange={changePrivacy}
      />
      <ListRow
        icon="person-add"
        title="Follow requests"
        subtitle={requestCount ? `${formatNumber(requestCount)} waiting` : undefined}
        onPress={() => navigation.navigate('FollowRequests')}
      />
      <ListRow
        icon="ban"
        title="Blocked people"
        onPress={() => navigation.navigate('BlockedUsers')}
      />
    </RowGroup>
  );
}

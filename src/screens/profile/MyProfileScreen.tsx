import {
  Avatar,
  Badge,
  Column,
  ListRow,
  RowGroup,
  Screen,
  ScrollContent,
  TabHeader,
  Text,
} from '../../components/ui';
import { useSignOut } from '../../hooks/useSignOut';
import { selectIsPremium, selectMe } from '../../store/account/accountSlice';
import { useAppSelector } from '../../store/hooks';
import { joinDetails } from '../../utils/text';

export function MyProfileScreen() {
  const me = useAppSelector(selectMe);
  const isPremium = useAppSelector(selectIsPremium);
  const signOut = useSignOut();

  return (
    <Screen>
      <TabHeader title="Profile" />
      <ScrollContent>
        <Column align="center" gap="xs">
          <Avatar name={me.displayName} imageUrl={me.avatarUrl} size={88} />
          <Text variant="heading">{me.displayName}</Text>
          <Text color="textMuted">{joinDetails(`@${me.handle}`, me.homeCity)}</Text>
          {isPremium && <Badge label="Premium" tone="premium" isUppercase />}
        </Column>
        <RowGroup>
          <ListRow
            icon="log-out-outline"
            title="Sign out"
            subtitle={me.email ?? undefined}
            onPress={signOut}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}

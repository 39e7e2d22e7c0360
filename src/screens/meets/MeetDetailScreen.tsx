import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AttendeeSection } from '../../components/meets/AttendeeSection';
import { MeetActionBar } from '../../components/meets/MeetActionBar';
import { MeetOverview } from '../../components/meets/MeetOverview';
import { MeetPlaceMap } from '../../components/meets/MeetPlaceMap';
import {
  Column,
  FloatingHeader,
  IconButton,
  LoadingScreen,
  OfflineBanner,
  Screen,
  Text,
} from '../../components/ui';
import { useMeetRoom } from '../../hooks/meets/useMeetRoom';
import type { RootStackScreenProps } from '../../navigation/types';
import { isAccessError } from '../../services/api/apiError';
import { useGetMeetQuery } from '../../services/api/generated/endpoints';
import { selectMe } from '../../store/account/accountSlice';
import { useAppSelector } from '../../store/hooks';
import { createThemedStyles, radius, spacing } from '../../theme';
import { createRegion, STREET_SPAN_DEGREES } from '../../utils/geo';

const MAP_HEIGHT = 156;

export function MeetDetailScreen({ navigation, route }: RootStackScreenProps<'MeetDetail'>) {
  const { meetId } = route.params;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const me = useAppSelector(selectMe);
  const { currentData: meet, error, refetch } = useGetMeetQuery({ meetId });
  useMeetRoom(meetId);

  if (!meet || isAccessError(error)) {
    return <LoadingScreen title="Meet" error={error} onRetry={refetch} />;
  }
  return (
    <Screen isFullBleed footer={<MeetActionBar meet={meet} />}>
      <ScrollView>
        <MeetPlaceMap
          coordinates={meet}
          type={meet.type}
          height={insets.top + MAP_HEIGHT}
          topInset={insets.top}
        />
        <View style={styles.content}>
          <OfflineBanner />
          <MeetOverview meet={meet} />
          <AttendeeSection meet={meet} />
          {meet.description ? (
            <Column paddingHorizontal="lg">
              <Text color="textMuted">{meet.description}</Text>
            </Column>
          ) : null}
        </View>
      </ScrollView>
      <FloatingHeader
        actions={
          meet.hostId === me.id && (
            <IconButton
              variant="overlay"
              icon="create-outline"
              label="Edit meet"
              onPress={() =>
                navigation.navigate('MeetForm', {
                  meet,
                  region: createRegion(meet, STREET_SPAN_DEGREES),
                })
              }
            />
          )
        }
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: {
    gap: spacing.sm,
    marginTop: -radius.sheet,
    paddingVertical: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
}));

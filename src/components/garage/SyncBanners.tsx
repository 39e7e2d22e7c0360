import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { selectFailedChanges } from '../../store/garage/failedChanges';
import { getParentIds } from '../../store/garage/garageWrite';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/text';
import { Banner, OfflineBanner } from '../ui';

/** Says why changes are not on the server. `recordId` limits the failures to one car or mod. */
export function SyncBanners({ recordId }: { recordId?: string }) {
  const navigation = useNavigation();
  const failedCount = useAppSelector(selectFailedChanges).filter(
    ({ version }) => !recordId || [version.id, ...getParentIds(version)].includes(recordId),
  ).length;

  return (
    <>
      <OfflineBanner message="You're offline. Changes are saved on this phone." />
      {failedCount > 0 && (
        <Banner
          tone="danger"
          message={`${formatCount(failedCount, 'change')} didn't sync.`}
          actions={[{ label: 'Review', onPress: () => navigation.navigate('FailedChanges') }]}
          style={styles.banner}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});

import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectUnsentMessages } from '../../store/messages/outgoingMessages';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/text';
import { Banner } from '../ui';

/** Leads to a refused message, whose thread may no longer be in the list. */
export function FailedMessagesBanner() {
  const navigation = useNavigation();
  const failedMessages = useAppSelector(selectUnsentMessages).filter(({ error }) => error);
  const threadId = failedMessages[0]?.threadId;
  if (!threadId) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      message={`${formatCount(failedMessages.length, 'message')} couldn't be sent.`}
      actions={[{ label: 'View', onPress: () => navigation.navigate('Thread', { threadId }) }]}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});

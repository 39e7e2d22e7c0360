import { View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectUploadProgress } from '../../store/uploads/uploadsSlice';
import { createThemedStyles, spacing } from '../../theme';
import { ProgressBar } from '../ui';

/** Covers its parent while the local file at `uri` is being uploaded. */
export function UploadProgress({ uri }: { uri: string }) {
  const styles = useStyles();
  const progress = useAppSelector(state => selectUploadProgress(state, uri));
  return progress === undefined ? null : (
    <View style={styles.overlay}>
      <ProgressBar label="Uploading" progress={progress} color="successFill" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    padding: spacing.md,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
}));

import { View } from 'react-native';
import { useMediaPicker } from '../../hooks/useMediaPicker';
import { createThemedStyles, radius } from '../../theme';
import { UploadProgress } from '../media/UploadProgress';
import { Avatar, Button, Column, Icon, PressableScale } from '../ui';

interface AvatarFieldProps {
  name: string;
  source: string | null;
  onChange(source: string | null): void;
}

export function AvatarField({ name, source, onChange }: AvatarFieldProps) {
  const styles = useStyles();
  const pickMedia = useMediaPicker();

  function pickPhoto(): void {
    pickMedia({ maxPhotoCount: 1, onPick: ([photo]) => photo && onChange(photo.uri) });
  }

  return (
    <Column align="center">
      <PressableScale aria-label="Change photo" onPress={pickPhoto}>
        <View style={styles.avatar}>
          <Avatar name={name} imageUrl={source} size={104} />
          {source ? <UploadProgress uri={source} /> : null}
        </View>
        <Column align="center" justify="center" style={styles.cameraBadge}>
          <Icon name="camera" size={17} color="onPrimary" />
        </Column>
      </PressableScale>
      {source ? (
        <Button variant="link" isCompact label="Remove photo" onPress={() => onChange(null)} />
      ) : (
        <Button variant="link" isCompact label="Add a photo" onPress={pickPhoto} />
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  avatar: { borderRadius: radius.round, overflow: 'hidden' },
  cameraBadge: {
    position: 'absolute',
    right: -3,
    bottom: -3,
    width: 38,
    height: 38,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
}));

import { StyleSheet } from 'react-native';
import { AVATAR_COLORS } from '../../theme';
import { getInitials } from '../../utils/text';
import { MediaImage } from '../media/MediaImage';
import { Column } from './Layout';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  imageUrl?: string | null;
  size?: number;
  /** A rounded square, for clubs and groups. */
  isSquare?: boolean;
}

function getAvatarColor(name: string): string | undefined {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_COLORS[checksum % AVATAR_COLORS.length];
}

export function Avatar({ name, imageUrl, size = 40, isSquare }: AvatarProps) {
  const shapeStyle = {
    width: size,
    height: size,
    borderRadius: size * (isSquare ? 0.28 : 0.5),
    backgroundColor: getAvatarColor(name),
  };
  return (
    <Column align="center" justify="center" style={[styles.avatar, shapeStyle]} aria-hidden>
      <Text
        variant="section"
        color="onPrimary"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
      {imageUrl ? <MediaImage source={imageUrl} isThumbnail /> : null}
    </Column>
  );
}

const styles = StyleSheet.create({ avatar: { overflow: 'hidden' } });

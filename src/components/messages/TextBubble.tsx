import { useNavigation } from '@react-navigation/native';
import { Pressable } from 'react-native';
import { getLinkAction } from '../../navigation/deepLinks';
import { useServices } from '../../platform/services';
import { createThemedStyles } from '../../theme';
import { splitLinks } from '../../utils/textLinks';
import { Text, useToast } from '../ui';
import type { BubbleProps } from './bubbleProps';

const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Message options' }];

interface TextBubbleProps extends BubbleProps {
  text: string;
  senderName: string;
  isOwn: boolean;
}

export function TextBubble({ text, senderName, isOwn, shapeStyle, onLongPress }: TextBubbleProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { links } = useServices();
  const { showToast } = useToast();

  function openLink(url: string): void {
    const action = getLinkAction(url);
    if (action) {
      navigation.dispatch(action);
    } else {
      links.openUrl(url).catch(() => showToast("Couldn't open that link."));
    }
  }

  return (
    <Pressable
      accessibilityHint={isOwn ? 'From you' : `From ${senderName}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={onLongPress}
      onLongPress={onLongPress}
      style={({ pressed }) => [
        styles.bubble,
        isOwn ? styles.own : styles.incoming,
        shapeStyle,
        pressed && styles.pressed,
      ]}
    >
      <Text color={isOwn ? 'onPrimary' : 'text'}>
        {splitLinks(text).map((segment, index) =>
          segment.isLink ? (
            <Text
              key={index}
              role="link"
              color={isOwn ? 'onPrimary' : 'accent'}
              onPress={() => openLink(segment.text)}
              onLongPress={onLongPress}
              style={styles.link}
            >
              {segment.text}
            </Text>
          ) : (
            segment.text
          ),
        )}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  bubble: { maxWidth: '100%', paddingHorizontal: 14, paddingVertical: 9 },
  own: { backgroundColor: colors.primary },
  incoming: { ...elevation, backgroundColor: colors.surface },
  pressed: { opacity: 0.85 },
  link: { textDecorationLine: 'underline' },
}));

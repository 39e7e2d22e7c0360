import { ScrollView, TextInput, View } from 'react-native';
import { useComposer } from '../../hooks/messages/useComposer';
import { createThemedStyles, size, spacing, typography, useTheme } from '../../theme';
import { MediaTray } from '../media/MediaTray';
import { ActionBar, IconButton, Row, Text } from '../ui';
import { MAX_FONT_SCALE } from '../ui/Text';

const MAX_VISIBLE_LINE_COUNT = 5;

export function MessageComposer({ threadId }: { threadId: string }) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const composer = useComposer(threadId);

  return (
    <ActionBar>
      {composer.attachments.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
        >
          <MediaTray items={composer.attachments} onRemove={composer.removeAttachment} />
        </ScrollView>
      )}
      {composer.textError ? (
        <Text role="alert" variant="caption" color="danger" align="center">
          {composer.textError}
        </Text>
      ) : null}
      <Row gap="sm" align="flex-end">
        <IconButton
          icon="image-outline"
          label="Add a photo or video"
          disabled={!composer.canAttach}
          onPress={composer.addAttachments}
        />
        <View style={[styles.field, composer.textError !== undefined && styles.invalidField]}>
          {/* This invisible copy gives the field its height, in the same layout pass as the keystroke. */}
          <Text aria-hidden numberOfLines={MAX_VISIBLE_LINE_COUNT} style={styles.sizer}>
            {`${composer.text} `}
          </Text>
          <TextInput
            aria-label="Message"
            placeholder="Message"
            placeholderTextColor={colors.textMuted}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            multiline
            value={composer.text}
            onChangeText={composer.changeText}
            style={styles.input}
          />
        </View>
        <IconButton
          variant="primary"
          icon="arrow-up"
          label="Send"
          disabled={!composer.canSend}
          onPress={composer.sendDraft}
        />
      </Row>
    </ActionBar>
  );
}

const TEXT_INSET = (size.touchTarget - typography.body.lineHeight) / 2 - 1;

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  field: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: size.touchTarget / 2,
    backgroundColor: isDark ? colors.background : colors.surface,
  },
  invalidField: { borderColor: colors.danger },
  sizer: { marginHorizontal: spacing.lg, marginVertical: TEXT_INSET, opacity: 0 },
  input: {
    ...typography.body,
    position: 'absolute',
    inset: 0,
    paddingHorizontal: spacing.lg,
    paddingTop: TEXT_INSET,
    paddingBottom: TEXT_INSET,
    color: colors.text,
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));

import { ScrollView } from 'react-native';
import { useComposer } from '../../hooks/messages/useComposer';
import { MediaTray } from '../media/MediaTray';
import { ActionBar, ComposerInput, IconButton, Row, Text } from '../ui';

export function MessageComposer({ threadId }: { threadId: string }) {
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
        <ComposerInput
          label="Message"
          value={composer.text}
          onChangeText={composer.changeText}
          isInvalid={composer.textError !== undefined}
        />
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

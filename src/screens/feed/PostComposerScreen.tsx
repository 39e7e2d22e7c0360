import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { v4 as generateId } from 'uuid';
import { AudienceField } from '../../components/feed/AudienceField';
import { CarLinkField, MeetLinkField } from '../../components/feed/PostLinkFields';
import { PostMediaField } from '../../components/feed/PostMediaField';
import { Column, FormScreen, FormTextField } from '../../components/ui';
import { usePostSubmit } from '../../hooks/feed/usePostSubmit';
import type { RootStackScreenProps } from '../../navigation/types';
import { postDraftSchema, type PostDraft } from '../../services/feed/postDraft';

export function PostComposerScreen({ route }: RootStackScreenProps<'PostComposer'>) {
  const { text = '', carId = null, meetId = null, clubId = null } = route.params;
  const [id] = useState(() => generateId());
  const form = useForm<PostDraft>({
    resolver: zodResolver(postDraftSchema),
    defaultValues: { id, text, carId, meetId, clubId, media: [] },
  });
  const submitPost = usePostSubmit(form.getValues);
  const { control } = form;
  const { isSubmitting, errors } = form.formState;
  const idleLabel = errors.root ? 'Retry' : 'Post';

  return (
    <FormScreen
      title={meetId ? 'Post recap' : 'New post'}
      submitLabel={isSubmitting ? 'Posting…' : idleLabel}
      form={form}
      onSubmit={submitPost}
    >
      <Column gap="lg" style={isSubmitting && styles.lockedFields}>
        <AudienceField control={control} />
        <FormTextField
          control={control}
          name="text"
          label="Text"
          isLabelHidden
          multiline
          readOnly={isSubmitting}
          placeholder={meetId ? 'How was the meet?' : "What's new with your build?"}
          style={styles.textInput}
        />
        <PostMediaField control={control} />
        <CarLinkField control={control} />
        <MeetLinkField control={control} />
      </Column>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  textInput: { minHeight: 132, fontSize: 17 },
  lockedFields: { pointerEvents: 'none' },
});

import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type Ref } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, type TextInput } from 'react-native';
import { v4 as generateId } from 'uuid';
import { z } from 'zod';
import { useUnsentCommentGuard } from '../../hooks/feed/useUnsentCommentGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { longTextRule } from '../../services/formRules';
import { addComment } from '../../store/feed/postReactions';
import { useAppDispatch } from '../../store/hooks';
import { ActionBar, Banner, Column, FormTextField, IconButton, Row } from '../ui';

const commentFormSchema = z.object({ text: longTextRule });

interface CommentComposerProps {
  postId: string;
  inputRef: Ref<TextInput>;
  onSent(): void;
}

export function CommentComposer({ postId, inputRef, onSent }: CommentComposerProps) {
  const dispatch = useAppDispatch();
  const [commentId, setCommentId] = useState(() => generateId());
  const form = useForm({ resolver: zodResolver(commentFormSchema), defaultValues: { text: '' } });
  const { submitForm, isSubmitting, formError } = useFormSubmit(form, async ({ text }) => {
    await dispatch(addComment({ postId, body: { id: commentId, text } }));
    setCommentId(generateId());
    form.reset();
    onSent();
  });
  const isBlank = form.watch('text').trim() === '';
  useUnsentCommentGuard(!isBlank);

  return (
    <ActionBar>
      {formError ? <Banner tone="danger" message={formError} /> : null}
      <Row gap="sm">
        <Column flex>
          <FormTextField
            ref={inputRef}
            control={form.control}
            name="text"
            label="Comment"
            isLabelHidden
            placeholder="Add a comment"
            multiline
            style={styles.input}
          />
        </Column>
        <IconButton
          variant="primary"
          icon="arrow-up"
          label="Send comment"
          disabled={isBlank || isSubmitting}
          onPress={submitForm}
        />
      </Row>
    </ActionBar>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 0, maxHeight: 120, alignSelf: 'center' } });

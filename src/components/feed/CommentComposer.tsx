import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type Ref } from 'react';
import { useController, useForm } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { v4 as generateId } from 'uuid';
import { z } from 'zod';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { longTextRule } from '../../services/formRules';
import { addComment } from '../../store/feed/postReactions';
import { useAppDispatch } from '../../store/hooks';
import { ActionBar, Banner, ComposerInput, IconButton, Row } from '../ui';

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
  const { field, fieldState } = useController({ control: form.control, name: 'text' });
  const errorMessage = fieldState.error?.message ?? formError;
  const isBlank = field.value.trim() === '';
  useDiscardGuard(!isBlank, { title: 'Discard your comment?', message: "It hasn't been posted." });

  return (
    <ActionBar>
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      <Row gap="sm" align="flex-end">
        <ComposerInput
          ref={inputRef}
          label="Comment"
          placeholder="Add a comment"
          value={field.value}
          isInvalid={fieldState.invalid}
          onChangeText={field.onChange}
        />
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

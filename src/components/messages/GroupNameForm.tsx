import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { createNameRule } from '../../services/formRules';
import { Avatar, Column, FormScreen, FormTextField, IconCircle } from '../ui';

const AVATAR_SIZE = 72;

const groupSchema = z.object({ name: createNameRule('Give the group a name.') });

interface GroupNameFormProps {
  title: string;
  submitLabel: string;
  initialName?: string;
  onSubmit(name: string): Promise<void>;
  children?: ReactNode;
}

export function GroupNameForm({
  title,
  submitLabel,
  initialName = '',
  onSubmit,
  children,
}: GroupNameFormProps) {
  const form = useForm({
    resolver: zodResolver(groupSchema),
    defaultValues: { name: initialName },
  });
  const typedName = useWatch({ control: form.control, name: 'name' }).trim();

  return (
    <FormScreen
      title={title}
      submitLabel={submitLabel}
      form={form}
      onSubmit={({ name }) => onSubmit(name)}
    >
      <Column align="center">
        {typedName ? (
          <Avatar name={typedName} size={AVATAR_SIZE} isSquare />
        ) : (
          <IconCircle name="people-outline" size={AVATAR_SIZE} />
        )}
      </Column>
      <FormTextField
        control={form.control}
        name="name"
        label="Group name"
        placeholder="Sunday canyon crew"
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
      />
      {children}
    </FormScreen>
  );
}

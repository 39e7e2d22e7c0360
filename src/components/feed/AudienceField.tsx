import { skipToken } from '@reduxjs/toolkit/query';
import { useController, type Control } from 'react-hook-form';
import { useMyClubs } from '../../hooks/clubs/useMyClubs';
import { useGetClubQuery } from '../../services/api/generated/endpoints';
import { describeAudience, type PostDraft } from '../../services/feed/postDraft';
import { selectMe } from '../../store/account/accountSlice';
import { useAppSelector } from '../../store/hooks';
import { formatClubDetails } from '../clubs/clubDetails';
import { Avatar, Field, ListRow, RowGroup, useDialogs, type MenuItem } from '../ui';

export function AudienceField({ control }: { control: Control<PostDraft> }) {
  const { field, fieldState } = useController({ control, name: 'clubId' });
  const { showMenu } = useDialogs();
  const me = useAppSelector(selectMe);
  const clubs = useMyClubs().filter(club => club.canPost);
  const { currentData: fetchedClub } = useGetClubQuery(
    field.value ? { clubId: field.value } : skipToken,
  );
  const selectedClub = fetchedClub ?? clubs.find(club => club.id === field.value);

  function openMenu(): void {
    const clubItems = clubs.map((club): MenuItem => ({
      label: club.name,
      description: formatClubDetails(club),
      icon: club.isPrivate ? 'lock-closed' : 'people',
      isSelected: club.id === field.value,
      onPress: () => field.onChange(club.id),
    }));
    showMenu('Post to', [
      {
        label: 'Your followers',
        icon: 'person',
        isSelected: field.value === null,
        onPress: () => field.onChange(null),
      },
      ...clubItems,
    ]);
  }

  return (
    <Field label="Post to" isLabelHidden error={fieldState.error?.message}>
      <RowGroup>
        <ListRow
          title={`To ${selectedClub?.name ?? 'your followers'}`}
          subtitle={describeAudience(me, selectedClub)}
          leading={
            selectedClub ? (
              <Avatar name={selectedClub.name} isSquare />
            ) : (
              <Avatar name={me.displayName} imageUrl={me.avatarUrl} />
            )
          }
          onPress={openMenu}
        />
      </RowGroup>
    </Field>
  );
}

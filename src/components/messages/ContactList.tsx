import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDebouncedSearch } from '../../hooks/useDebouncedSearch';
import type { UserSummary } from '../../services/api/generated/endpoints';
import {
  useFollowPagesInfiniteQuery,
  useUserSearchPagesInfiniteQuery,
} from '../../services/api/peopleLists';
import { selectMe } from '../../store/account/accountSlice';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme';
import { UserRow } from '../profile/UserRow';
import { Column, EmptyState, PagedList, SearchField, Text, usePagedItems } from '../ui';

interface ContactListProps {
  /** Shown above the list until the user searches. */
  header?: ReactNode;
  renderContact(user: UserSummary): ReactElement;
}

/** The people whom the user follows, or suggestions if there are none, under a search of all members. */
export function ContactList({ header, renderContact }: ContactListProps) {
  const me = useAppSelector(selectMe);
  const { search, searchFieldProps } = useDebouncedSearch();
  const followingQuery = useFollowPagesInfiniteQuery({ userId: me.id, list: 'following' });
  const followsNobody = usePagedItems(followingQuery)?.length === 0;
  const usesSearch = search !== '' || followsNobody;
  const searchQuery = useUserSearchPagesInfiniteQuery(usesSearch ? { search } : skipToken);

  return (
    <>
      <Column paddingHorizontal="lg">
        <SearchField label="Search people" {...searchFieldProps} />
      </Column>
      <PagedList
        key={search}
        query={usesSearch ? searchQuery : followingQuery}
        keyboardDismissMode="on-drag"
        renderItem={({ item }) =>
          item.id === me.id ? (
            <UserRow user={item} detail="You" onPress={null} />
          ) : (
            renderContact(item)
          )
        }
        ListHeaderComponent={
          search ? null : (
            <>
              {header}
              <Text role="heading" variant="overline" color="textMuted" style={styles.heading}>
                {followsNobody ? 'Suggested' : 'People you follow'}
              </Text>
            </>
          )
        }
        emptyState={
          <EmptyState icon="search" title="Nobody found" message="Search by name or @handle." />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});

import type { ReactElement } from 'react';
import { useDebouncedSearch } from '../../hooks/useDebouncedSearch';
import type { ThreadSummary } from '../../services/api/generated/endpoints';
import { useThreadPagesInfiniteQuery } from '../../services/api/threadLists';
import { useAppSelector } from '../../store/hooks';
import { selectListedThreads } from '../../store/messages/messageSelectors';
import { Column, EmptyState, PagedList, SearchField } from '../ui';

interface ThreadSearchListProps {
  /** Shown if the user has no threads at all. */
  emptyState: ReactElement;
  renderThread(thread: ThreadSummary): ReactElement;
}

/** The user's threads, under a search of their names. */
export function ThreadSearchList({ emptyState, renderThread }: ThreadSearchListProps) {
  const { search, searchFieldProps } = useDebouncedSearch();
  const query = useThreadPagesInfiniteQuery({ search });
  const hasThreads = useAppSelector(state => selectListedThreads(state).length > 0);

  return (
    <>
      {(hasThreads || searchFieldProps.value !== '') && (
        <Column paddingHorizontal="lg">
          <SearchField label="Search chats" {...searchFieldProps} />
        </Column>
      )}
      <PagedList
        key={search}
        query={query}
        keyboardDismissMode="on-drag"
        renderItem={({ item }) => renderThread(item)}
        emptyState={
          search ? (
            <EmptyState
              icon="search"
              title="No chats found"
              message="Try the name of a person, a group or a club."
            />
          ) : (
            emptyState
          )
        }
      />
    </>
  );
}

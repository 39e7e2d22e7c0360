import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { FeedShortcuts } from '../../components/feed/FeedShortcuts';
import { FeedSuggestions } from '../../components/feed/FeedSuggestions';
import { PostList } from '../../components/feed/PostList';
import { NotificationsButton } from '../../components/notifications/NotificationsButton';
import {
  EmptyState,
  IconButton,
  OfflineBanner,
  Screen,
  TabHeader,
  usePagedItems,
} from '../../components/ui';
import type { Post } from '../../services/api/generated/endpoints';
import { useFeedPagesInfiniteQuery } from '../../services/api/postLists';

/** A feed with fewer posts ends in suggestions. */
const SHORT_FEED_POST_COUNT = 10;

export function FeedScreen() {
  const navigation = useNavigation();
  const query = useFeedPagesInfiniteQuery();
  const posts = usePagedItems(query);
  const isShort = posts !== undefined && posts.length < SHORT_FEED_POST_COUNT;
  const listRef = useRef<FlashListRef<Post>>(null);
  useScrollToTop(listRef);

  return (
    <Screen>
      <TabHeader
        title="Feed"
        actions={
          <>
            <IconButton
              icon="search"
              label="Search people"
              onPress={() => navigation.navigate('PeopleSearch')}
            />
            <NotificationsButton />
            <IconButton
              variant="primary"
              icon="add"
              label="New post"
              onPress={() => navigation.navigate('PostComposer', {})}
            />
          </>
        }
      />
      <OfflineBanner />
      <PostList
        ref={listRef}
        query={query}
        ListHeaderComponent={FeedShortcuts}
        emptyState={
          <EmptyState
            bodyStyle="coupe"
            title="Fill your feed"
            message="Follow builders and join clubs to see their updates and meet recaps here."
          />
        }
        {...(isShort && { ListFooterComponent: FeedSuggestions })}
      />
    </Screen>
  );
}

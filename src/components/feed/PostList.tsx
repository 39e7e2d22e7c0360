import type { ListRenderItem } from '@shopify/flash-list';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Post } from '../../services/api/generated/endpoints';
import { spacing } from '../../theme';
import { Column, PagedList } from '../ui';
import { PostCard } from './PostCard';
import { PostSkeleton } from './PostSkeleton';

const listSkeleton = (
  <Column gap="md">
    <PostSkeleton />
    <PostSkeleton />
  </Column>
);

const renderPost: ListRenderItem<Post> = ({ item }) => (
  <View style={styles.item}>
    <PostCard post={item} />
  </View>
);

/** FlashList recycles a row only for a post with the same layout. */
function getPostLayout({ media }: Post): string {
  return media.length > 1 ? 'mosaic' : (media[0]?.type ?? 'text');
}

export function PostList(props: Omit<ComponentProps<typeof PagedList<Post>>, 'renderItem'>) {
  return (
    <PagedList
      renderItem={renderPost}
      getItemType={getPostLayout}
      skeleton={listSkeleton}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: spacing.md } });

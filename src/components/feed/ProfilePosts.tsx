import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Post } from '../../services/api/generated/endpoints';
import { usePostPagesInfiniteQuery, type PostSource } from '../../services/api/postLists';
import { selectMe } from '../../store/account/accountSlice';
import { useAppSelector } from '../../store/hooks';
import { createThemedStyles, radius } from '../../theme';
import {
  Card,
  Column,
  EmptyState,
  ErrorState,
  SectionHeading,
  Skeleton,
  usePagedItems,
} from '../ui';
import { PostTile } from './PostTile';

const GRID_INDEXES = [
  [0, 1, 2],
  [3, 4, 5],
  [6, 7, 8],
];
const GRID_GAP = 3;

function PostGrid({ posts }: { posts: Post[] }) {
  const styles = useStyles();
  const rows = GRID_INDEXES.map(indexes => indexes.map(index => posts[index])).filter(row =>
    row.some(Boolean),
  );
  return (
    <View style={styles.grid}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((post, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {post && <PostTile post={post} />}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

function EmptyPosts({ userId }: { userId: string }) {
  const navigation = useNavigation();
  const isOwnProfile = useAppSelector(selectMe).id === userId;
  return (
    <Card>
      <EmptyState
        icon="images-outline"
        title="No posts yet"
        message={
          isOwnProfile
            ? "Show what you've been working on."
            : 'Their build updates and recaps will show up here.'
        }
        action={
          isOwnProfile
            ? { label: 'Write a post', onPress: () => navigation.navigate('PostComposer', {}) }
            : undefined
        }
      />
    </Card>
  );
}

/** A user's latest posts, as a section of their profile. */
export function ProfilePosts({ userId }: { userId: string }) {
  const navigation = useNavigation();
  const source: PostSource = { collection: 'users', id: userId };
  const query = usePostPagesInfiniteQuery(source);
  const posts = usePagedItems(query);
  const openAllPosts = (): void => navigation.navigate('Posts', { title: 'Posts', source });

  function renderContent(): ReactElement {
    if (posts) {
      return posts.length > 0 ? <PostGrid posts={posts} /> : <EmptyPosts userId={userId} />;
    }
    return query.error ? (
      <ErrorState error={query.error} onRetry={query.refetch} />
    ) : (
      <Skeleton height={116} borderRadius={radius.card} />
    );
  }

  return (
    <Column>
      <SectionHeading title="Posts" onSeeAll={posts?.length ? openAllPosts : undefined} />
      {renderContent()}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { gap: GRID_GAP, borderRadius: radius.card, overflow: 'hidden' },
  row: { flexDirection: 'row', gap: GRID_GAP },
  cell: { flex: 1, aspectRatio: 1, backgroundColor: colors.surfaceMuted },
}));

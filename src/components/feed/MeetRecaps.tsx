import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { usePostPagesInfiniteQuery, type PostSource } from '../../services/api/postLists';
import { spacing } from '../../theme';
import { Column, SectionHeading, usePagedItems } from '../ui';
import { PostCard } from './PostCard';

const PREVIEW_POST_COUNT = 2;

/** The latest posts about a meet, as a section of Meet detail. They omit their link back to it. */
export function MeetRecaps({ meetId }: { meetId: string }) {
  const navigation = useNavigation();
  const source: PostSource = { collection: 'meets', id: meetId };
  const posts = usePagedItems(usePostPagesInfiniteQuery(source)) ?? [];
  const openAllRecaps = (): void => navigation.navigate('Posts', { title: 'Recaps', source });

  if (posts.length === 0) {
    return null;
  }
  return (
    <Column paddingHorizontal="lg" style={styles.section}>
      <SectionHeading
        title="Recaps"
        onSeeAll={posts.length > PREVIEW_POST_COUNT ? openAllRecaps : undefined}
      />
      <Column gap="md">
        {posts.slice(0, PREVIEW_POST_COUNT).map(post => (
          <PostCard key={post.id} post={{ ...post, meet: null }} />
        ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ section: { marginTop: spacing.md } });

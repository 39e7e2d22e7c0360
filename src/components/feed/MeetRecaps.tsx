import { useNavigation } from '@react-navigation/native';
import { usePostPagesInfiniteQuery, type PostSource } from '../../services/api/postLists';
import { Column, usePagedItems } from '../ui';
import { PostCard } from './PostCard';
import { SectionHeading } from './SectionHeading';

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
    <Column gap="md" paddingHorizontal="lg">
      <SectionHeading
        title="Recaps"
        onSeeAll={posts.length > PREVIEW_POST_COUNT ? openAllRecaps : undefined}
      />
      {posts.slice(0, PREVIEW_POST_COUNT).map(post => (
        <PostCard key={post.id} post={{ ...post, meet: null }} />
      ))}
    </Column>
  );
}

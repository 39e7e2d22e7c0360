import { PostComposerScreen } from '../../screens/feed/PostComposerScreen';
import { PostDetailScreen } from '../../screens/feed/PostDetailScreen';
import { PostsScreen } from '../../screens/feed/PostsScreen';
import type { PostSource } from '../../services/api/postLists';
import { FORM_SCREEN_OPTIONS, Stack } from '../Stack';

export type FeedParamList = {
  PostDetail: { postId: string };
  PostComposer: { text?: string; carId?: string; meetId?: string; clubId?: string };
  Posts: { title: string; source: PostSource };
};

export const feedScreens = (
  <>
    <Stack.Screen name="PostDetail" component={PostDetailScreen} />
    <Stack.Screen
      name="PostComposer"
      component={PostComposerScreen}
      options={FORM_SCREEN_OPTIONS}
    />
    <Stack.Screen name="Posts" component={PostsScreen} />
  </>
);

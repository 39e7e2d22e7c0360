export type FeedParamList = {
  PostDetail: { postId: string };
  PostComposer: { text?: string; carId?: string; meetId?: string; clubId?: string };
};

export const feedScreens = <></>;

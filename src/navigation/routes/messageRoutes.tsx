export type MessageParamList = {
  Thread: { threadId: string };
  /** Opens or creates the direct thread with a user. */
  DirectThread: { userId: string };
  ShareMeet: { meetId: string };
};

export const messageScreens = <></>;

export type SpotParamList = {
  SpotCamera: undefined;
  /** Without `userId`, the signed-in user's collection. */
  Collection: { userId?: string };
  Leaderboard: undefined;
};

export const spotScreens = <></>;

export type ClubParamList = {
  Clubs: undefined;
  ClubDetail: { clubId: string };
  ClubMembers: { clubId: string };
};

export const clubScreens = <></>;

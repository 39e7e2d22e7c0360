export type PeopleParamList = {
  UserProfile: { userId: string };
  FollowRequests: undefined;
  PeopleSearch: undefined;
  Settings: undefined;
};

export const peopleScreens = <></>;

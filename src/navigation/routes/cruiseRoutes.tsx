export type CruiseParamList = {
  CruiseDetail: { cruiseId: string };
  JoinCruise: { inviteCode?: string };
};

export const cruiseScreens = <></>;

export type ProfileParamList = {
  Profile: { memberId: string };
  EditProfile: { isFirstSignIn?: boolean } | undefined;
};

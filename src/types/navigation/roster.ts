export type RosterParamList = {
  RosterImport: undefined;
};

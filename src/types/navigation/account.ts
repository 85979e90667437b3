export type AccountParamList = {
  Notifications: undefined;
  Settings: undefined;
  Privacy: undefined;
  DataDeletion: undefined;
  DeletionRequests: undefined;
};

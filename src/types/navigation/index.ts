import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountParamList } from './account';
import type { ActivityParamList } from './activity';
import type { AdminParamList } from './admin';
import type { CoreParamList } from './core';
import type { HighlightParamList } from './highlights';
import type { MeetingParamList } from './meetings';
import type { MemberAdminParamList } from './memberAdmin';
import type { ProfileParamList } from './profile';
import type { ScoreParamList } from './score';

export type RootStackParamList = AccountParamList &
  ActivityParamList &
  AdminParamList &
  CoreParamList &
  HighlightParamList &
  MeetingParamList &
  MemberAdminParamList &
  ProfileParamList &
  ScoreParamList;

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this declaration types useNavigation()
    interface RootParamList extends RootStackParamList {}
  }
}

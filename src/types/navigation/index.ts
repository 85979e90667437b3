import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountParamList } from './account';
import type { ActivityParamList } from './activity';
import type { AdminParamList } from './admin';
import type { AssistantParamList } from './assistant';
import type { CoreParamList } from './core';
import type { HighlightParamList } from './highlights';
import type { InductionParamList } from './inductions';
import type { MeetingParamList } from './meetings';
import type { MemberAdminParamList } from './memberAdmin';
import type { ProfileParamList } from './profile';
import type { RosterParamList } from './roster';
import type { ScoreParamList } from './score';

export type RootStackParamList = AccountParamList &
  ActivityParamList &
  AdminParamList &
  AssistantParamList &
  CoreParamList &
  HighlightParamList &
  InductionParamList &
  MeetingParamList &
  MemberAdminParamList &
  ProfileParamList &
  RosterParamList &
  ScoreParamList;

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this declaration types useNavigation()
    interface RootParamList extends RootStackParamList {}
  }
}

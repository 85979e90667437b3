import type { NavigatorScreenParams } from '@react-navigation/native';

import type { Period, ReferralStatus } from '@/types/api';
import type { Option } from '@/types/ui';

export type ActivitySectionName = 'referrals' | 'thankYouNotes' | 'oneToOnes' | 'testimonials' | 'inductions';

export interface ActivityParams {
  section?: ActivitySectionName;
  /** The section's segment. Referrals and thank-yous use `given` and `received`. */
  segment?: 'given' | 'received' | 'requests' | 'written';
  status?: ReferralStatus;
  period?: Period;
}

export interface RecordFormParams {
  /** The Activity list to show after a save. Without it the form returns to the screen that opened it. */
  listAfterSave?: ActivityParams;
}

export type TabParamList = {
  Home: undefined;
  Activity: ActivityParams | undefined;
  Score: { section?: 'leaderboard' | 'metrics' | 'history' } | undefined;
  Directory: undefined;
  Admin: undefined;
};

export interface MemberPickerOptions {
  title: string;
  /** Why an expired member cannot be chosen. Without it they can. */
  expiredMessage?: string;
  /** Lists the chapter alone, the signed-in member included, and does not search worldwide. */
  isChapterOnly?: boolean;
}

export interface OptionSheetOptions<Value extends string = string> {
  title: string;
  subtitle?: string;
  options: readonly Option<Value>[];
  selectedValue?: Value;
}

export type CoreParamList = {
  SignIn: undefined;
  SignInCode: { email: string };
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  OptionSheet: OptionSheetOptions & { callbackId: string };
  MemberPicker: MemberPickerOptions & { callbackId: string };
  Outbox: undefined;
  Assistant: undefined;
};

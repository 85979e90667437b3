import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ActivityParamList } from './activity';
import type { CoreParamList } from './core';

export type RootStackParamList = CoreParamList & ActivityParamList;

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this declaration types useNavigation()
    interface RootParamList extends RootStackParamList {}
  }
}

import { FORM_OPTIONS, SHEET_OPTIONS, Stack } from '@/navigation/navigators';
import { ActivityRecordScreen } from '@/screens/admin/ActivityRecordScreen';
import { ActivityReviewScreen } from '@/screens/admin/ActivityReviewScreen';
import { ChapterFormScreen } from '@/screens/admin/ChapterFormScreen';
import { ChaptersScreen } from '@/screens/admin/ChaptersScreen';
import { EditScoringRuleScreen } from '@/screens/admin/EditScoringRuleScreen';
import { EditTiersScreen } from '@/screens/admin/EditTiersScreen';
import { ScoringSettingsScreen } from '@/screens/admin/ScoringSettingsScreen';
import { ChapterPickerScreen } from '@/screens/pickers/ChapterPickerScreen';

export const adminScreens = (
  <>
    <Stack.Screen name="ActivityReview" component={ActivityReviewScreen} />
    <Stack.Screen name="ActivityRecord" component={ActivityRecordScreen} options={SHEET_OPTIONS} />
    <Stack.Screen name="Chapters" component={ChaptersScreen} />
    <Stack.Screen name="ChapterForm" component={ChapterFormScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="ChapterPicker" component={ChapterPickerScreen} />
    <Stack.Screen name="ScoringSettings" component={ScoringSettingsScreen} />
    <Stack.Screen name="EditScoringRule" component={EditScoringRuleScreen} options={SHEET_OPTIONS} />
    <Stack.Screen name="EditTiers" component={EditTiersScreen} options={FORM_OPTIONS} />
  </>
);

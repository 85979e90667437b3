import { SHEET_OPTIONS, Stack } from '@/navigation/navigators';
import { MeetingPickerScreen } from '@/screens/attendance/MeetingPickerScreen';
import { RollCallScreen } from '@/screens/attendance/RollCallScreen';
import { AddPastMeetingScreen } from '@/screens/meetings/AddPastMeetingScreen';
import { ChangeMeetingScreen } from '@/screens/meetings/ChangeMeetingScreen';
import { MeetingDefaultsScreen } from '@/screens/meetings/MeetingDefaultsScreen';
import { MeetingScheduleScreen } from '@/screens/meetings/MeetingScheduleScreen';
import { MeetingSettingsScreen } from '@/screens/meetings/MeetingSettingsScreen';
import { AttendanceReportScreen } from '@/screens/reports/AttendanceReportScreen';
import { ChapterReportScreen } from '@/screens/reports/ChapterReportScreen';
import { DateRangePickerScreen } from '@/screens/reports/DateRangePickerScreen';

export const meetingScreens = (
  <>
    <Stack.Screen name="MeetingSchedule" component={MeetingScheduleScreen} />
    <Stack.Screen name="MeetingSettings" component={MeetingSettingsScreen} />
    <Stack.Screen name="MeetingDefaults" component={MeetingDefaultsScreen} options={SHEET_OPTIONS} />
    <Stack.Screen name="ChangeMeeting" component={ChangeMeetingScreen} options={SHEET_OPTIONS} />
    <Stack.Screen name="AddPastMeeting" component={AddPastMeetingScreen} options={SHEET_OPTIONS} />
    <Stack.Screen name="MeetingPicker" component={MeetingPickerScreen} />
    <Stack.Screen name="RollCall" component={RollCallScreen} />
    <Stack.Screen name="AttendanceReport" component={AttendanceReportScreen} />
    <Stack.Screen name="ChapterReport" component={ChapterReportScreen} />
    <Stack.Screen name="DateRangePicker" component={DateRangePickerScreen} options={SHEET_OPTIONS} />
  </>
);

export const meetingScreens = <></>;

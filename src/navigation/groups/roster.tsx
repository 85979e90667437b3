export const rosterScreens = <></>;

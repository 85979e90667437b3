export const profileScreens = <></>;

export const directoryTab = <></>;

export const profileOverlays = <></>;

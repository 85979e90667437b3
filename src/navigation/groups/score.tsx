export const scoreScreens = <></>;

export const scoreTab = <></>;

export const scoreOverlays = <></>;

export const adminScreens = <></>;

export const adminTab = <></>;

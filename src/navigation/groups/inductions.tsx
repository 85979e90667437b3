export const inductionScreens = <></>;

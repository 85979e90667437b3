export const highlightScreens = <></>;

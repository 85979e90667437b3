export const memberAdminScreens = <></>;

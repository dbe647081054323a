export const timeScreens = <></>;

export const systemScreens = <></>;

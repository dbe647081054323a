export const payScreens = <></>;

export const transferScreens = <></>;

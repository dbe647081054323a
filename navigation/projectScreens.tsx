export const projectScreens = <></>;

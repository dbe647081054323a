export const financeScreens = <></>;

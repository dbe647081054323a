export const invoiceScreens = <></>;

export const expenseScreens = <></>;

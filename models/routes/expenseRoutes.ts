export type ExpenseRoutes = {
  ExpenseEdit: { expenseId?: string; projectId?: string };
  TripEdit: { tripId?: string; projectId?: string };
};

export type ExpenseRoutes = {
  ReceiptScan: { projectId?: string } | undefined;
  /** `imageMediaId` is a scanned receipt to read into a new expense. */
  ExpenseEdit: {
    expenseId?: string;
    projectId?: string;
    imageMediaId?: string;
  };
  ReceiptImage: { imageMediaId: string };
  TripRecording: { projectId?: string } | undefined;
  TripEdit: { tripId?: string; projectId?: string };
  MileageRates: undefined;
  PerDiemRates: undefined;
};

export const expenseSize = {
  receiptWidth: 124,
  receiptHeight: 168,
  shutterRing: 4,
  routeLine: 4,
  routeMarker: 7,
  routeMarkerOutline: 3,
  routeGridStep: 24,
  routeGridDot: 1.25,
} as const;

export const expenseSize = {
  /** In a narrower window the second footer button has no room for an icon. */
  narrowWindow: 360,
  receiptWidth: 124,
  receiptHeight: 168,
  shutterRing: 4,
  routeLine: 4,
  routeMarker: 7,
  routeMarkerOutline: 3,
  routeGridStep: 24,
  routeGridDot: 1.25,
} as const;

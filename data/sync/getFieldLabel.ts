/** Labels that differ from the field's name in words. */
const FIELD_LABELS: Record<string, string> = {
  shift: 'Times',
  terms: 'Pay terms',
  draftContent: 'Lines',
  sent: 'Sent version',
  imageMediaId: 'Receipt',
  pdfMediaId: 'PDF',
  roundingMinutes: 'Rounding',
  defaultTermsDays: 'Days to pay',
  startMinuteOfDay: 'Start',
  geofence: 'Automatic clock-in',
  weekStartDay: 'Week starts on',
  defaultPayRules: 'Overtime defaults',
  businessTaxId: 'Tax ID',
  reminderDays: 'Reminders',
  defaultReminderDays: 'Reminders',
  isReimbursable: 'Bill to client',
  waivedAdjustmentAmount: 'Waived amount',
  gapMilesTenths: 'Distance without GPS',
};

/** `Married joint` for `marriedJoint` */
export function toWords(identifier: string): string {
  const words = identifier.replace(/\B[A-Z]/g, ' $&').toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** `Per diem` for `hasPerDiem` */
export function getFieldLabel(name: string): string {
  const affixes =
    /^(is|has)(?=[A-Z])|((Media)?Id|Minutes|Thousandths|BasisPoints)$/g;
  return FIELD_LABELS[name] ?? toWords(name.replace(affixes, ''));
}

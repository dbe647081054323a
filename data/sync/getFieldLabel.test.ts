import { getFieldLabel } from './getFieldLabel';

test.each([
  ['hasPerDiem', 'Per diem'],
  ['businessName', 'Business name'],
  ['projectId', 'Project'],
  ['logoMediaId', 'Logo'],
  ['incomeTaxBasisPoints', 'Income tax'],
  ['shift', 'Times'],
])('labels %s as %s', (name, label) => {
  expect(getFieldLabel(name)).toBe(label);
});

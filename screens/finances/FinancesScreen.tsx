export default function FinancesScreen() {
  return null;
}

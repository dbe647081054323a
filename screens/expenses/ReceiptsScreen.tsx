export default function ReceiptsScreen() {
  return null;
}

export default function HealthAccessRow() {
  return null;
}

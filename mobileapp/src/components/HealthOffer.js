export default function HealthOffer() {
  return null;
}

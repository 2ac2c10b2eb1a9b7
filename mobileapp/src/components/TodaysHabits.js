export default function TodaysHabits() {
  return null;
}

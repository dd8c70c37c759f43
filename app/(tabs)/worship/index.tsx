export default function TodayRoute(): null {
  return null;
}

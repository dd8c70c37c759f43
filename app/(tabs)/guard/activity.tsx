export default function ActivityRoute(): null {
  return null;
}

export default function SavedRoute(): null {
  return null;
}

export default function SearchRoute(): null {
  return null;
}

export default function QiblaRoute(): null {
  return null;
}

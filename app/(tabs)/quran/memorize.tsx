export default function MemorizeRoute(): null {
  return null;
}

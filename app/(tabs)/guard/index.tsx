export default function LimitsRoute(): null {
  return null;
}

export default function ProtectionRoute(): null {
  return null;
}

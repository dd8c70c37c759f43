export default function JuzRoute(): null {
  return null;
}

export default function AskRoute(): null {
  return null;
}

export default function HadithRoute(): null {
  return null;
}

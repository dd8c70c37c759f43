export default function SurahsRoute(): null {
  return null;
}

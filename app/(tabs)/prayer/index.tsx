export default function TimesRoute(): null {
  return null;
}

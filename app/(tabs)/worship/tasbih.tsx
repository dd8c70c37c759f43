export default function TasbihRoute(): null {
  return null;
}

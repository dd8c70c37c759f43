export function WorshipProgressCard(): null {
  return null;
}

export function ResumeCard(): null {
  return null;
}

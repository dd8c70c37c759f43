export function PinPrompt(): null {
  return null;
}

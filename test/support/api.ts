export function createTestApi(_state) {
  return {};
}

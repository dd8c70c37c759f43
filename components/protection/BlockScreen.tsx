import type { GuardRequest } from '@/types/guard';

export function BlockScreen(_props: { request: Extract<GuardRequest, { type: 'block' }> }): null {
  return null;
}

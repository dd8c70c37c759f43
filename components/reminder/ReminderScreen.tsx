import type { GuardRequest } from '@/types/guard';

export function ReminderScreen(_props: { request: Extract<GuardRequest, { type: 'reminder' }> }): null {
  return null;
}

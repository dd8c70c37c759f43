import type { VendorSetting, GuardStatus } from '@/types/guard';
import type { PermissionName } from '@/types/permissions';
import { SETUP_STEPS, type Goal, type SetupAnswers, type SetupProgress, type SetupStep } from '@/types/setup';

/** In the order shown. Accessibility is absent because the protection page asks for it, after its disclosure. */
const PERMISSION_GOALS: [PermissionName, Goal[]][] = [
  ['location', ['worship']],
  ['usageAccess', ['screenTime', 'protection']],
  ['overlay', ['screenTime', 'protection']],
  ['notifications', ['screenTime', 'protection', 'worship']],
  ['exactAlarms', ['worship']],
  ['battery', ['screenTime', 'protection', 'worship']],
];

export function listSetupSteps({ goals, audience }: SetupAnswers): SetupStep[] {
  return SETUP_STEPS.filter((step) => {
    if (step === 'limits') return goals.includes('screenTime');
    if (step === 'protection') return goals.includes('protection') || audience !== 'self';
    return true;
  });
}

export function listSetupPermissions(goals: Goal[]): PermissionName[] {
  return PERMISSION_GOALS.filter(([, requiringGoals]) => requiringGoals.some((goal) => goals.includes(goal))).map(
    ([name]) => name,
  );
}

/** True once the user wants prayer times: in the wizard from the permissions step on, and afterwards by its `answers`. */
export function isLocationRequested(answers: SetupAnswers | null, progress: SetupProgress | null): boolean {
  const hasChosenGoals = progress !== null && SETUP_STEPS.indexOf(progress.step) >= SETUP_STEPS.indexOf('permissions');
  return listSetupPermissions((hasChosenGoals ? progress : answers)?.goals ?? []).includes('location');
}

/** Xiaomi also keeps an app from opening a screen over another app, which only limits and protection do. */
export function listVendorSettings(goals: Goal[], { hasVendorAutostart, manufacturer }: GuardStatus): VendorSetting[] {
  if (!hasVendorAutostart) return [];
  const blocksActivityStart = manufacturer.toLowerCase() === 'xiaomi' && goals.some((goal) => goal !== 'worship');
  return blocksActivityStart ? ['autostart', 'backgroundActivityStart'] : ['autostart'];
}

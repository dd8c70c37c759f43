import { compact, isEqual, omit, uniq } from 'es-toolkit';

import type {
  GuardEventDetails,
  GuardPolicy,
  GuardRequestDetails,
  GuardResolution,
  LimitCategory,
} from '@/types/guard';
import type { PermissionName } from '@/types/permissions';
import { MINUTE_MS, SECOND_MS } from '@/utils/local-date';

import { LAUNCHER_PACKAGE } from './sample-apps';
import type { GuardNotification, PhoneState, SimulationState } from './state';

export const WARNING_LEAD_MS = 5 * MINUTE_MS;
const MIN_GAP_MS = MINUTE_MS;
const REPEATED_BLOCK_WINDOW_MS = 10 * SECOND_MS;
const LIMIT_PERMISSIONS = ['usageAccess', 'overlay'] as const;
const PROTECTION_PERMISSIONS = [...LIMIT_PERMISSIONS, 'accessibility'] as const;

type Violation = GuardRequestDetails & { packageName: string };

export function logEvent({ phone, guard }: SimulationState, details: GuardEventDetails): void {
  phone.lastId += 1;
  guard.events = [...guard.events, { id: `event-${phone.lastId}`, at: phone.clock.wallTimeMs, ...details }];
}

function getCategory({ phone, guard: { policy } }: SimulationState, packageName: string): LimitCategory | null {
  const listedCategory = policy?.packageCategories[packageName];
  if (listedCategory !== undefined) return listedCategory;
  const systemCategory = phone.apps.find((app) => app.packageName === packageName)?.systemCategory;
  return (systemCategory && policy?.systemCategories[systemCategory]) ?? null;
}

function getResumedPackages({ phone, guard }: SimulationState): string[] {
  return phone.isScreenOn && !guard.isRequestShown ? phone.openPackages : [];
}

export function getResumedCategories(state: SimulationState): LimitCategory[] {
  return uniq(compact(getResumedPackages(state).map((packageName) => getCategory(state, packageName))));
}

/** Returns the time left of today's limit for `category`; Infinity when it has none. */
export function getRemainingMs({ guard: { policy, usage } }: SimulationState, category: LimitCategory): number {
  const schedule = policy?.limitSchedules[category] ?? [];
  const entry = schedule.findLast(({ fromDate }) => fromDate <= usage.day.date) ?? schedule[0];
  return entry?.dailyMinutes ? entry.dailyMinutes * MINUTE_MS - usage.day.durationsMs[category] : Infinity;
}

export function getRemainingGraceMs({ phone: { clock }, guard }: SimulationState, category: LimitCategory): number {
  const deadline = guard.policy?.graceDeadlines[category];
  return deadline?.bootCount === clock.bootCount ? deadline.untilElapsedMs - clock.elapsedMs : 0;
}

function hasPermissions(phone: PhoneState, names: readonly PermissionName[]): boolean {
  return names.every((name) => phone.grantedPermissions.includes(name));
}

function isFeatureEnabled(policy: GuardPolicy | null, feature: 'limits' | 'protection'): boolean {
  if (!policy) return false;
  if (feature === 'protection') return policy.protection !== null;
  const entries = Object.values(policy.limitSchedules).flat();
  return policy.prayerPauses.length > 0 || entries.some(({ dailyMinutes }) => dailyMinutes > 0);
}

export function isFeatureRunning({ phone }: SimulationState, feature: 'limits' | 'protection'): boolean {
  if (!phone.isServiceRunning) return false;
  if (feature === 'limits') return hasPermissions(phone, LIMIT_PERMISSIONS);
  return phone.isProtectionSupported && hasPermissions(phone, PROTECTION_PERMISSIONS);
}

function findViolation(state: SimulationState): Violation | null {
  const { phone, guard } = state;
  const { wallTimeMs } = phone.clock;
  const pause = guard.policy?.prayerPauses.find(
    ({ startsAt, endsAt }) => startsAt <= wallTimeMs && wallTimeMs < endsAt,
  );
  const resumedPackages = getResumedPackages(state);

  const focusedPackage = resumedPackages.findLast((packageName) => packageName !== LAUNCHER_PACKAGE);
  const threshold = guard.policy?.protection?.threshold ?? Infinity;
  if (focusedPackage && (phone.content?.score ?? 0) >= threshold && isFeatureRunning(state, 'protection')) {
    return { type: 'block', packageName: focusedPackage };
  }
  for (const packageName of resumedPackages) {
    const category = getCategory(state, packageName);
    if (!category || (category === 'messaging' && (phone.isInCall || phone.isLocked))) continue;
    if (pause) return { type: 'prayerPause', packageName, ...pause };
    if (getRemainingMs(state, category) <= 0 && getRemainingGraceMs(state, category) <= 0) {
      return { type: 'reminder', packageName, category };
    }
  }
  return null;
}

function removeNotifications({ guard }: SimulationState, type: GuardNotification['type']): void {
  guard.notifications = guard.notifications.filter((notification) => notification.type !== type);
}

export function endRequest(state: SimulationState, outcome: 'closed' | 'grace' | 'abandoned'): void {
  const { guard } = state;
  if (guard.request?.type === 'reminder') {
    logEvent(state, { type: 'reminderEnded', category: guard.request.category, tapCount: guard.tapCount, outcome });
  }
  Object.assign(guard, { request: null, isRequestShown: false, tapCount: 0 });
  removeNotifications(state, 'request');
}

export function showRequest(state: SimulationState): void {
  state.guard.isRequestShown = state.guard.request !== null;
  removeNotifications(state, 'request');
}

export function resolveRequest(state: SimulationState, packageName: string, resolution: GuardResolution): void {
  const { phone, guard } = state;
  const { elapsedMs } = phone.clock;
  const isRepeat =
    guard.lastLeave?.packageName === packageName && elapsedMs - guard.lastLeave.elapsedMs < REPEATED_BLOCK_WINDOW_MS;
  endRequest(state, resolution === 'continue' ? 'grace' : 'closed');

  if (resolution === 'close' || (resolution === 'leaveContent' && isRepeat)) {
    Object.assign(phone, { openPackages: [LAUNCHER_PACKAGE], content: null });
  } else if (resolution === 'leaveContent') {
    guard.lastLeave = { packageName, elapsedMs };
    if (!phone.content?.survivesBack) phone.content = null;
  }
}

function updateRequest(state: SimulationState, policy: GuardPolicy): void {
  const { phone, guard } = state;
  if (guard.request?.type === 'prayerPause' && phone.clock.wallTimeMs >= guard.request.endsAt) {
    endRequest(state, 'abandoned');
  }
  if (guard.isRequestShown) return;

  const violation = isFeatureRunning(state, 'limits') ? findViolation(state) : null;
  if (guard.request && isEqual(omit(guard.request, ['id']), violation)) return;
  endRequest(state, 'abandoned');
  if (!violation) return;

  if (violation.type === 'block') logEvent(state, { type: 'contentBlocked', packageName: violation.packageName });
  phone.lastId += 1;
  guard.request = { id: `request-${phone.lastId}`, ...violation };
  guard.isRequestShown = !phone.blocksActivityStart;
  guard.wasActivityStartBlocked = phone.blocksActivityStart;
  if (phone.blocksActivityStart) {
    const { overlayTitles, overlayButton } = policy.labels;
    guard.notifications.push({ type: 'request', title: overlayTitles[violation.type], body: overlayButton });
  }
}

function postWarnings(state: SimulationState, policy: GuardPolicy): void {
  const { guard } = state;
  for (const category of getResumedCategories(state)) {
    const remainingMs = getRemainingMs(state, category);
    const warningKey = `${guard.usage.day.id}/${category}/${remainingMs + guard.usage.day.durationsMs[category]}`;
    if (remainingMs <= 0 || remainingMs > WARNING_LEAD_MS || guard.warningKeys.includes(warningKey)) continue;
    guard.warningKeys.push(warningKey);
    guard.notifications.push({ type: 'limitWarning', ...policy.labels.limitWarnings[category] });
  }
}

function updateCoverage(state: SimulationState, feature: 'limits' | 'protection'): void {
  const { phone, guard } = state;
  const coverage = guard.coverage[feature];
  if (!isFeatureEnabled(guard.policy, feature)) {
    guard.coverage[feature] = null;
  } else if (isFeatureRunning(state, feature)) {
    if (coverage && coverage.missedMs >= MIN_GAP_MS) {
      logEvent(state, { type: 'notRunning', feature, startedAt: coverage.lastRunAt });
    }
    guard.coverage[feature] = { lastRunAt: phone.clock.wallTimeMs, missedMs: 0 };
  }
}

function updateProtectionNotice(state: SimulationState, policy: GuardPolicy): void {
  const { phone, guard } = state;
  const isPaused = policy.protection !== null && !hasPermissions(phone, PROTECTION_PERMISSIONS);
  if (isPaused && !guard.isProtectionPaused) {
    guard.notifications.push({ type: 'protectionPaused', ...policy.labels.protectionPaused });
  }
  if (!isPaused) removeNotifications(state, 'protectionPaused');
  guard.isProtectionPaused = isPaused;
}

export function updatePermissions(state: SimulationState, grantedPermissions: PermissionName[]): void {
  const { phone, guard } = state;
  const wasRevoked = (name: PermissionName): boolean =>
    phone.grantedPermissions.includes(name) && !grantedPermissions.includes(name);
  const limitPermissions = isFeatureEnabled(guard.policy, 'limits') ? LIMIT_PERMISSIONS : [];

  for (const permission of guard.policy?.protection ? PROTECTION_PERMISSIONS : limitPermissions) {
    if (wasRevoked(permission)) logEvent(state, { type: 'permissionRevoked', permission });
  }
  if (wasRevoked('deviceAdmin')) logEvent(state, { type: 'uninstallGuardDisabled' });
  phone.grantedPermissions = grantedPermissions;
}

/** Does what one poll of the service does at the state's current time. */
export function enforcePolicy(state: SimulationState): void {
  const { phone, guard } = state;
  if (phone.grantedPermissions.includes('usageAccess')) guard.usage = guard.recordedUsage;
  if (!guard.policy || !phone.isServiceRunning) return;

  updateCoverage(state, 'limits');
  updateCoverage(state, 'protection');
  updateProtectionNotice(state, guard.policy);
  if (isFeatureRunning(state, 'limits')) postWarnings(state, guard.policy);
  updateRequest(state, guard.policy);
  if (!phone.isScreenOn) return;
  guard.lastPollAt = phone.clock.wallTimeMs;
  if (guard.policy.protection && isFeatureRunning(state, 'protection')) guard.lastFrameAt = phone.clock.wallTimeMs;
}

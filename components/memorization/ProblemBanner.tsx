import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { IconName } from '@/components/ui/Icon';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { useDeleteSpeechModel } from '@/hooks/memorization-store';
import { useIsPermissionGranted } from '@/hooks/permissions-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { useServiceMutation } from '@/hooks/service-mutation';
import type { SessionProblem } from '@/services/memorization/recitation-session';

const PROBLEM_ICONS: Record<SessionProblem, IconName> = {
  microphoneDenied: 'mic-off',
  microphoneUnavailable: 'phone-call',
  notHeard: 'volume-x',
  interrupted: 'pause-circle',
  modelUnreadable: 'alert-triangle',
  recognizerError: 'alert-triangle',
};

interface ProblemBannerProps {
  problem: SessionProblem;
  onModelDeleted: () => void;
}

export function ProblemBanner({ problem, onModelDeleted }: ProblemBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const isMicrophoneGranted = useIsPermissionGranted('microphone');
  const deleteModel = useDeleteSpeechModel();
  const openSettings = useServiceMutation(({ permissions }) => permissions.openSettings('microphone'), {
    getErrorMessage: () => t('common.settingsUnavailable'),
  });
  if (problem === 'microphoneDenied' && isMicrophoneGranted) return null;

  const actions: Partial<Record<SessionProblem, { label: string; onPress: () => void }>> = {
    microphoneDenied: { label: t('common.openSettings'), onPress: () => openSettings.mutate() },
    modelUnreadable: {
      label: t('memorization.model.downloadAgain'),
      onPress: () => deleteModel.mutate(undefined, { onSuccess: onModelDeleted }),
    },
  };
  return (
    <LiveRegion role="alert">
      <Banner
        tone={problem === 'interrupted' ? 'primary' : 'warning'}
        icon={PROBLEM_ICONS[problem]}
        title={t(`memorization.problems.${problem}.title`)}
        description={t(`memorization.problems.${problem}.body`)}
        action={actions[problem]}
      />
    </LiveRegion>
  );
}

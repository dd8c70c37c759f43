import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';

import { goBack } from '@/components/ui/Page';
import { QueryView } from '@/components/ui/QueryView';
import { useServiceMutation } from '@/hooks/service-mutation';
import { useRecord } from '@/hooks/service-query';
import { useSetupAnswers } from '@/hooks/setup-store';
import { applyProgressChanges, setupProgressRecord } from '@/services/setup/setup-records';
import { beginSetupRerun, cancelSetupRerun } from '@/services/setup/setup-service';
import type { SetupProgress } from '@/types/setup';

import { Wizard } from './Wizard';

function openToday(): void {
  router.dismissTo('/');
}

/** Keeps the last value, so that the wizard does not jump to its first step while it is being closed. */
function useLastProgress(progress: SetupProgress | null): SetupProgress | null {
  const [lastProgress, setLastProgress] = useState(progress);
  if (progress && progress !== lastProgress) setLastProgress(progress);
  return progress ?? lastProgress;
}

/** Ends when the answers exist, whether the wizard or an import stored them. */
function FirstRun({ progress }: { progress: SetupProgress | null }): ReactElement {
  const isComplete = Boolean(useSetupAnswers().data);
  useEffect(() => {
    if (isComplete) openToday();
  }, [isComplete]);
  return <Wizard progress={applyProgressChanges(useLastProgress(progress), {})} />;
}

/** Asks for the PIN itself, so that a link to the wizard needs it too. */
function Rerun({ progress }: { progress: SetupProgress | null }): ReactElement | null {
  const { mutate: beginRerun, isSuccess } = useServiceMutation(beginSetupRerun);
  const { mutate: cancelRerun } = useServiceMutation(cancelSetupRerun);
  const lastProgress = useLastProgress(progress);
  useEffect(() => beginRerun(undefined, { onError: goBack }), [beginRerun]);
  if (!isSuccess || !lastProgress) return null;
  return (
    <Wizard
      progress={lastProgress}
      onClose={() => cancelRerun(undefined, { onSettled: goBack })}
      onComplete={openToday}
    />
  );
}

export function SetupScreen(): ReactElement {
  const [isRerun] = useState(Boolean(useSetupAnswers().data));
  return (
    <QueryView query={useRecord(setupProgressRecord)}>
      {(progress) => (isRerun ? <Rerun progress={progress} /> : <FirstRun progress={progress} />)}
    </QueryView>
  );
}

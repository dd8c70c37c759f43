import { isEqual } from 'es-toolkit';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DurationDialog } from '@/components/limits/DurationDialog';
import { Banner } from '@/components/ui/Banner';
import { Group } from '@/components/ui/Group';
import { LoadingIndicator } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { useTranslation } from '@/hooks/preferences-provider';
import { useTheme } from '@/hooks/theme-provider';
import { formatDuration } from '@/services/localization/formatting';
import type { LimitSuggestion } from '@/services/setup/limit-suggestion';
import type { LimitCategory } from '@/types/guard';
import { LIMIT_CATEGORIES } from '@/types/limits';
import type { MinutesByCategory } from '@/types/setup';

interface LimitsStepProps {
  /** Undefined while a first suggestion is awaited. */
  limits: MinutesByCategory | undefined;
  suggestion: LimitSuggestion | undefined;
  onChange: (limits: MinutesByCategory) => void;
}

function SuggestionBanner({ limits, suggestion, onChange }: LimitsStepProps): ReactElement {
  const { t } = useTranslation();
  if (!suggestion) return <Banner tone="neutral" icon="loader" title={t('setup.limits.waiting')} />;
  const durations = LIMIT_CATEGORIES.map((category) => formatDuration(suggestion.limits[category], t)).join(' · ');
  const action = { label: t('setup.limits.apply', { durations }), onPress: () => onChange(suggestion.limits) };
  return (
    <Banner
      tone="primary"
      icon={suggestion.reason ? 'message-circle' : 'info'}
      title={t(suggestion.reason ? 'setup.limits.modelTitle' : 'setup.limits.defaultTitle')}
      description={suggestion.reason ?? t('setup.limits.defaultReason')}
      action={isEqual(limits, suggestion.limits) ? undefined : action}
    />
  );
}

export function LimitsStep(props: LimitsStepProps): ReactElement {
  const { limits, onChange } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [editedCategory, setEditedCategory] = useState<LimitCategory | null>(null);
  return (
    <>
      <SuggestionBanner {...props} />
      {limits ? (
        <Group>
          {LIMIT_CATEGORIES.map((category) => (
            <Row
              key={category}
              leading={<View style={[styles.dot, { backgroundColor: colors[category] }]} />}
              title={t(`common.categories.${category}`)}
              value={limits[category] > 0 ? formatDuration(limits[category], t) : t('common.off')}
              onPress={() => setEditedCategory(category)}
            />
          ))}
          <Row icon="grid" title={t('setup.limits.reviewApps')} onPress={() => router.push('/limits/apps')} />
        </Group>
      ) : (
        <LoadingIndicator />
      )}
      {limits && editedCategory && (
        <DurationDialog
          title={t(`limits.limitTitle.${editedCategory}`)}
          description={t('limits.wheel.offHint')}
          initialMinutes={limits[editedCategory]}
          onSet={(minutes) => onChange({ ...limits, [editedCategory]: minutes })}
          onDismiss={() => setEditedCategory(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ dot: { width: 12, height: 12, margin: 4, borderRadius: 6 } });

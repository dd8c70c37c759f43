import type { ReactElement } from 'react';

import { Dialog } from '@/components/ui/Dialog';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { StarBadge } from '@/components/ui/StarBadge';
import { RADII } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';
import { createStylesHook } from '@/hooks/theme-provider';
import { getTapCount } from '@/services/matsurat/matsurat-reading';
import type { MatsuratProgress } from '@/services/worship/worship-records';
import type { MatsuratItem } from '@/types/matsurat';

interface ContentsDialogProps {
  items: MatsuratItem[];
  openItem: MatsuratItem;
  progress: MatsuratProgress;
  onSelect: (item: MatsuratItem) => void;
  onDismiss: () => void;
}

export function ContentsDialog({ items, openItem, progress, onSelect, onDismiss }: ContentsDialogProps): ReactElement {
  const styles = useStyles();
  const { t, language } = useTranslation();
  return (
    <Dialog hasRows title={t('matsurat.contents')} dismissLabel={t('common.close')} onDismiss={onDismiss}>
      {items.map((item, index) => {
        const isComplete = getTapCount(progress, item) >= item.repeatCount;
        return (
          <Row
            key={item.position}
            role="radio"
            aria-checked={item === openItem}
            title={item[`title_${language}`]}
            description={isComplete ? t('common.done') : t('matsurat.repeat', { count: item.repeatCount })}
            leading={<StarBadge number={index + 1} size={34} />}
            trailing={isComplete ? <Icon name="check" size={20} color="success" /> : null}
            onPress={() => {
              onDismiss();
              onSelect(item);
            }}
            style={item === openItem && styles.openItem}
          />
        );
      })}
    </Dialog>
  );
}

const useStyles = createStylesHook((colors) => ({
  openItem: { borderRadius: RADII.card, backgroundColor: colors.surfaceContainerHighest },
}));

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { EVENT_CATEGORIES } from '../../../api/schemas';
import { Chip, ChipRow } from '../../../components/Chip';
import { toggleItem } from '../../../utils/toggleItem';
import { selectStage } from '../../content/contentSlice';
import { getCategoryLabel } from '../eventLabels';
import { StageSheet } from './StageSheet';

export function FilterChips({ filters, onChange }) {
  const { t } = useTranslation();
  const [isStageSheetVisible, setIsStageSheetVisible] = useState(false);
  const { isStarredOnly, stageIds, categories } = filters;
  const firstStageName = useSelector(state => selectStage(state, stageIds[0])?.name);
  const stageLabel =
    stageIds.length > 1
      ? t('schedule.stageCount', { count: stageIds.length })
      : (firstStageName ?? t('schedule.stage'));

  return (
    <>
      <ChipRow>
        <Chip
          label={t('schedule.starredOnly')}
          icon={isStarredOnly ? 'star' : 'star-outline'}
          isSelected={isStarredOnly}
          onPress={() => onChange({ ...filters, isStarredOnly: !isStarredOnly })}
        />
        <Chip
          label={stageLabel}
          trailingIcon="chevron-down"
          isSelected={stageIds.length > 0}
          onPress={() => setIsStageSheetVisible(true)}
        />
        {EVENT_CATEGORIES.map(category => (
          <Chip
            key={category}
            label={getCategoryLabel(t, category)}
            isSelected={categories.includes(category)}
            onPress={() => onChange({ ...filters, categories: toggleItem(categories, category) })}
          />
        ))}
      </ChipRow>
      <StageSheet
        isVisible={isStageSheetVisible}
        stageIds={stageIds}
        onChange={newStageIds => onChange({ ...filters, stageIds: newStageIds })}
        onClose={() => setIsStageSheetVisible(false)}
      />
    </>
  );
}

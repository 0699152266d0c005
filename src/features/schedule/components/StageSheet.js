import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Icon } from '../../../components/Icon';
import { ListGroup, ListRow } from '../../../components/ListRow';
import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/Sheet';
import { normalizeText } from '../../../utils/normalizeText';
import { toggleItem } from '../../../utils/toggleItem';
import { selectContent } from '../../content/contentSlice';

const MIN_SEARCHABLE_STAGE_COUNT = 12;

function StageOptions({ stages, stageIds, onChange }) {
  return (
    <ListGroup>
      {stages.map(stage => {
        const isChecked = stageIds.includes(stage.id);
        return (
          <ListRow
            key={stage.id}
            role="checkbox"
            aria-label={stage.name}
            aria-checked={isChecked}
            title={stage.name}
            trailing={
              <Icon
                name={isChecked ? 'check-circle' : 'circle-outline'}
                size={24}
                color={isChecked ? 'accentText' : 'textTertiary'}
              />
            }
            onPress={() => onChange(toggleItem(stageIds, stage.id))}
          />
        );
      })}
    </ListGroup>
  );
}

function SearchableStageOptions(optionProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const { stages } = useSelector(selectContent);
  const matchingStages = stages.filter(({ name }) =>
    normalizeText(name).includes(normalizeText(query.trim())),
  );

  return (
    <>
      {stages.length >= MIN_SEARCHABLE_STAGE_COUNT && (
        <SearchField label={t('schedule.findStage')} value={query} onChangeText={setQuery} />
      )}
      {matchingStages.length > 0 ? (
        <StageOptions stages={matchingStages} {...optionProps} />
      ) : (
        <AppText color="textSecondary" align="center">
          {t('schedule.noStages')}
        </AppText>
      )}
    </>
  );
}

export function StageSheet({ isVisible, stageIds, onChange, onClose }) {
  const { t } = useTranslation();

  function showAllStages() {
    onChange([]);
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('schedule.chooseStages')}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button variant="secondary" label={t('schedule.allStages')} onPress={showAllStages} />
          <Button label={t('common.done')} onPress={onClose} />
        </ButtonRow>
      }
    >
      <SearchableStageOptions stageIds={stageIds} onChange={onChange} />
    </Sheet>
  );
}

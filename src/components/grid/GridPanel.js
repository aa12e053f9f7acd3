import { GRID_MODES } from '../../constants/choices.js';
import { useTranslator, useOpenProject } from '../../hooks/useKerf.js';
import { switchMode } from '../../slicing/index.js';
import PillToggle from '../PillToggle.js';
import BottomPanel from '../BottomPanel.js';
import GridChips from './GridChips.js';
import GridFields from './GridFields.js';
import GridFooter from './GridFooter.js';
import GridVerdict from './GridVerdict.js';

export default function GridPanel({ spec, review, suggestions, onChange, onApply, ...sheetProps }) {
  const t = useTranslator();
  const { sheet } = useOpenProject();
  return (
    <BottomPanel
      {...sheetProps}
      title={t('tools.grid')}
      accessory={
        <PillToggle
          label={t('grid.mode')}
          options={GRID_MODES}
          labelOf={(mode) => t(`grid.modes.${mode}`)}
          value={spec.mode}
          onChange={(mode) => onChange(switchMode(sheet, spec, mode))}
        />
      }
      notice={<GridVerdict review={review} onRepair={onChange} />}
      footer={<GridFooter grid={review.grid} onApply={onApply} />}
    >
      <GridChips suggestions={suggestions} current={review.grid} onPick={onChange} />
      <GridFields spec={spec} faulty={review.problem?.field} onChange={onChange} />
    </BottomPanel>
  );
}

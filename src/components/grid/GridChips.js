import { useTranslator, useOpenProject } from '../../hooks/useKerf.js';
import { useAppSettings } from '../../hooks/useAppSettings.js';
import { cutsSameCells, measureGrid, resolveGrid } from '../../slicing/index.js';
import ChipRail from '../ChipRail.js';
import PillChip from '../PillChip.js';
import { nameGrid } from './gridWording.js';

const ICONS = { suggested: 'sparkles', lastUsed: 'time' };

export default function GridChips({ suggestions = [], current, onPick }) {
  const t = useTranslator();
  const { sheet } = useOpenProject();
  const [{ lastGrid }] = useAppSettings();

  const chips = suggestions.map((grid) => ({ source: 'suggested', grid }));
  if (lastGrid && !measureGrid(sheet, lastGrid).problem) {
    const grid = resolveGrid(sheet, lastGrid);
    if (!suggestions.some((other) => cutsSameCells(other, grid))) {
      chips.push({ source: 'lastUsed', grid });
    }
  }
  if (chips.length === 0) return null;

  return (
    <ChipRail>
      {chips.map(({ source, grid }, position) => (
        <PillChip
          key={position}
          icon={ICONS[source]}
          label={nameGrid(t, grid)}
          aria-label={t(`grid.${source}`, { grid: nameGrid(t, grid) })}
          checked={Boolean(current) && cutsSameCells(grid, current)}
          onPress={() => onPick(grid)}
        />
      ))}
    </ChipRail>
  );
}

import { useCallback } from 'react';
import { useAppSettings } from '../../hooks/useJob.js';
import { useOpenProject, useTranslator } from '../../hooks/useKerf.js';
import { useResolved } from '../../hooks/useResolved.js';
import { cutsSameCells } from '../../slicing/index.js';
import { reuseGrid } from '../../slicing/verdict/index.js';
import PillChip, { ChipRail } from '../PillChip.js';
import { nameGrid } from './gridWording.js';

const ICONS = { suggested: 'sparkles', lastUsed: 'time' };

async function listChips({ sheet, art }, lastGrid, signal) {
  const suggestions = await art.suggestions();
  const chips = suggestions.map((grid) => ({ source: 'suggested', grid }));
  const grid = lastGrid && (await reuseGrid(sheet, lastGrid, { signal }));
  const isNew = grid && !suggestions.some((other) => cutsSameCells(other, grid));
  return isNew ? [...chips, { source: 'lastUsed', grid }] : chips;
}

export default function GridChips({ flow }) {
  const t = useTranslator();
  const { sheet, art } = useOpenProject();
  const [{ lastGrid }] = useAppSettings();
  const chips = useResolved(
    useCallback((signal) => listChips({ sheet, art }, lastGrid, signal), [sheet, art, lastGrid]),
  );
  const current = !flow.fitting && flow.review.layout?.grid;

  return (
    <ChipRail>
      <PillChip
        icon="scan"
        label={t('grid.fitToArt')}
        checked={flow.fitting}
        onPress={flow.toggleFitting}
      />
      {chips?.map(({ source, grid }, position) => (
        <PillChip
          key={position}
          icon={ICONS[source]}
          label={nameGrid(t, grid)}
          aria-label={t(`grid.${source}`, { grid: nameGrid(t, grid) })}
          checked={Boolean(current) && cutsSameCells(grid, current)}
          onPress={() => flow.choose(grid)}
        />
      ))}
    </ChipRail>
  );
}

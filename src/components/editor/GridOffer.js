import { useTranslator } from '../../hooks/useKerf.js';
import { cellCount } from '../../slicing/index.js';
import Glyph from '../Glyph.js';
import { describeGaps, describeMisfit, describeShape } from '../grid/gridWording.js';
import OfferCard from './OfferCard.js';

export default function GridOffer({ review, onApply, onAdjust, onDismiss }) {
  const t = useTranslator();
  const { grid, fits, cutsArt } = review;
  const facts = [t('count.frames', { count: cellCount(grid) }), ...describeGaps(t, grid)].join(
    ', ',
  );
  return (
    <OfferCard
      badge={<Glyph name="sparkles" tone="star" />}
      title={t('grid.looksLike', { ...grid, ...describeShape(t, grid) })}
      detail={cutsArt && !fits ? `${facts}. ${describeMisfit(t, review)}` : facts}
      actions={[
        { label: t('grid.adjust'), look: 'quiet', onPress: () => onAdjust(grid) },
        { label: t('grid.apply'), onPress: () => onApply(grid) },
      ]}
      onDismiss={onDismiss}
    />
  );
}

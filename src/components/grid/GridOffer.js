import { useTranslator } from '../../hooks/useKerf.js';
import { cellCount } from '../../slicing/index.js';
import Icon from '../Icon.js';
import { describeGaps, describeMisfit, describeShape } from './gridWording.js';
import OfferCard from './OfferCard.js';

export default function GridOffer({ review, onApply, onAdjust, onDismiss }) {
  const t = useTranslator();
  const { grid, fits, cutsArt } = review;
  const facts = [t('count.frames', { count: cellCount(grid) }), ...describeGaps(t, grid)].join(
    ', ',
  );
  return (
    <OfferCard
      badge={<Icon name="sparkles" tone="star" />}
      title={t('grid.looksLike', { ...grid, ...describeShape(t, grid) })}
      detail={cutsArt && !fits ? `${facts}. ${describeMisfit(t, review)}` : facts}
      actions={[
        { label: t('grid.adjust'), variant: 'quiet', onPress: () => onAdjust(grid) },
        { label: t('grid.apply'), onPress: () => onApply(grid) },
      ]}
      onDismiss={onDismiss}
    />
  );
}

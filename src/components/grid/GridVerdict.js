import { useTranslator } from '../../hooks/useKerf.js';
import Callout from '../Callout.js';
import { describeMisfit, describeProblem, nameRepair } from './gridWording.js';

export default function GridVerdict({ review, onRepair }) {
  const t = useTranslator();
  const { problem, fits, cutsArt, repair } = review;
  if (problem) return <Callout mood="bad" text={describeProblem(t, problem)} />;
  if (fits) return <Callout mood="good" text={t('grid.fitsExactly')} />;
  return (
    <Callout
      mood={cutsArt ? 'bad' : 'neutral'}
      text={describeMisfit(t, review)}
      action={repair && { label: nameRepair(t, repair), onPress: () => onRepair(repair.grid) }}
    />
  );
}

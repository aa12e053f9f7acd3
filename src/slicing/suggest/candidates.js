import { backgroundWord } from '../content/background.js';
import { readScanLines } from '../content/scanLines.js';
import { listLayouts } from './layouts.js';
import { remembered } from './numbers.js';
import { cellSignals } from './signals/cells.js';
import { cutSignals } from './signals/cuts.js';
import { habitSignals } from './signals/habits.js';
import { repeatSignals } from './signals/repeats.js';
import { surveyAxis } from './survey.js';

async function describeLayouts(survey, pace) {
  const repeatsAt = remembered((pitch) => repeatSignals(survey, pitch));
  const candidates = [];
  for (const layout of await listLayouts(survey, pace)) {
    // Spreading this many fields into a literal costs more than working them out.
    const signals = Object.assign(
      Object.create(null),
      habitSignals(survey, layout),
      cutSignals(survey, layout),
      cellSignals(survey, layout),
      repeatsAt(layout.count > 1 ? layout.size + layout.spacing : null),
    );
    candidates.push({ layout, signals });
    await pace();
  }
  return candidates;
}

/** For each axis, its possible layouts with their signals. None for a sheet of one colour. */
export async function findCandidates(sheet, pace) {
  const scanLines = await readScanLines(sheet, pace);
  const backdrop = await backgroundWord(scanLines, pace);
  const axes = [];
  for (const lines of scanLines) {
    const survey = await surveyAxis(lines, backdrop, pace);
    const isBlank = survey.nextArt[0] === survey.length;
    axes.push(isBlank ? [] : await describeLayouts(survey, pace));
  }
  return axes;
}

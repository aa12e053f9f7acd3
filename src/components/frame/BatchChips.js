import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useJob } from '../../hooks/useJob.js';
import { useEditorActions, useTranslator, useOpenProject } from '../../hooks/useKerf.js';
import { useNotices } from '../../hooks/useNotices.js';
import { INCLUSION_RULES, includedFrames } from '../../slicing/index.js';
import PillChip from '../PillChip.js';
import RangeDialog from './RangeDialog.js';

/** Includes or excludes many frames, each time as one undo step. */
export default memo(function BatchChips() {
  const t = useTranslator();
  const notices = useNotices();
  const { editor, art } = useOpenProject();
  const { includeByRule } = useEditorActions();
  const { run, busy } = useJob();
  const [askingRange, setAskingRange] = useState(false);

  const byRule = (name) => () => {
    const { layout, selected } = editor.getState();
    includeByRule(INCLUSION_RULES[name](layout.grid, selected));
  };

  async function excludeEmpty() {
    const { layout } = editor.getState();
    const { indexes } = await art.emptyFrames(includedFrames(layout));
    // The indexes mean other cells if the grid changed during the search.
    if (editor.getState().layout.grid !== layout.grid) return;
    if (indexes.length === 0) notices.info('empties.none');
    includeByRule(INCLUSION_RULES.without(indexes));
  }

  const chips = {
    onlyRow: byRule('onlyRow'),
    onlyColumn: byRule('onlyColumn'),
    range: () => setAskingRange(true),
    excludeEmpty: () => run(excludeEmpty),
    all: byRule('all'),
    none: byRule('none'),
  };

  return (
    <View style={styles.chips}>
      {Object.entries(chips).map(([name, onPress]) => (
        <PillChip key={name} label={t(`batch.${name}`)} disabled={busy} onPress={onPress} />
      ))}
      {askingRange && <RangeDialog editor={editor} onClose={() => setAskingRange(false)} />}
    </View>
  );
});

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_SHEET_SIDE } from '../../constants/limits.js';
import { RADIUS, TOUCH } from '../../constants/designTokens.js';
import { useTranslator } from '../../hooks/useKerf.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';
import RoundButton from '../RoundButton.js';
import NumberStepper from '../stepper/NumberStepper.js';
import Tappable from '../Tappable.js';

const LEADING_PAIRS = {
  count: { name: 'count', fields: ['rows', 'cols'], min: 1, linkable: false },
  size: { name: 'size', fields: ['frameW', 'frameH'], min: 1 },
};

const GAP_PAIRS = [
  { name: 'marginsX', fields: ['marginL', 'marginR'] },
  { name: 'marginsY', fields: ['marginT', 'marginB'] },
  { name: 'spacing', fields: ['spacingX', 'spacingY'] },
];

function FieldPair({ name, fields, min = 0, linkable = true, flow: { draft, review, change } }) {
  const t = useTranslator();
  const [wantsLink, setWantsLink] = useState(false);
  const [first, second] = fields;
  // A chip, a fix or a handle may part the two, and then the link no longer holds.
  const linked = wantsLink && Object.is(draft[first], draft[second]);
  const setBoth = (value) => change({ ...draft, [first]: value, [second]: value });

  function toggleLink() {
    setWantsLink(!linked);
    if (!linked) setBoth(draft[first]);
  }

  const link = linkable && (
    <RoundButton
      role="checkbox"
      aria-checked={linked}
      label={t(`grid.links.${name}`)}
      icon={linked ? 'link' : 'unlink-outline'}
      tone={linked ? 'onWash' : 'muted'}
      fill={linked ? 'wash' : undefined}
      onPress={toggleLink}
    />
  );

  const stepper = (field) => (
    <NumberStepper
      draft
      label={t(`fields.${field}`)}
      value={draft[field]}
      min={min}
      max={MAX_SHEET_SIDE}
      invalid={review.problem?.field === field}
      onChange={(value) => (linked ? setBoth(value) : change({ ...draft, [field]: value }))}
    />
  );

  return (
    <View style={styles.pair}>
      {stepper(first)}
      <View style={styles.link}>{link}</View>
      {stepper(second)}
    </View>
  );
}

/** The count or size, any `children`, and the margins and spacing, folded until they are needed. */
export default function GridFields({ flow, children }) {
  const t = useTranslator();
  const pair = (props) => <FieldPair key={props.name} {...props} flow={flow} />;
  return (
    <>
      {pair(LEADING_PAIRS[flow.draft.mode])}
      {children}
      {flow.unfolded ? (
        GAP_PAIRS.map(pair)
      ) : (
        <Tappable aria-expanded={false} style={styles.fold} onPress={flow.unfold}>
          <AppText kind="control" tone="secondInk">
            {t('grid.gaps')}
          </AppText>
          <Icon name="chevron-down" size={16} tone="secondInk" />
        </Tappable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Two steppers and a link are seven targets, so on the narrowest phones they take the gutters.
  pair: {
    width: '100%',
    minWidth: 7 * TOUCH,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
  },
  link: { width: TOUCH },
  fold: { flexDirection: 'row', gap: 6, borderRadius: RADIUS.field },
});

import { useState } from 'react';
import { MAX_SHEET_SIDE } from '../../constants/limits.js';
import { useTranslator } from '../../hooks/useKerf.js';
import RoundButton from '../RoundButton.js';
import NumberStepper from '../stepper/NumberStepper.js';
import StepperRow from '../stepper/StepperRow.js';

const LEADING_PAIRS = {
  count: { name: 'count', fields: ['rows', 'cols'], min: 1 },
  size: { name: 'size', fields: ['frameW', 'frameH'], min: 1, linkable: true },
};

const GAP_PAIRS = [
  { name: 'marginsX', fields: ['marginL', 'marginR'], min: 0, linkable: true },
  { name: 'marginsY', fields: ['marginT', 'marginB'], min: 0, linkable: true },
  { name: 'spacing', fields: ['spacingX', 'spacingY'], min: 0, linkable: true },
];

export default function GridFields({ spec, faulty, onChange }) {
  const t = useTranslator();
  const [links, setLinks] = useState({});

  return [LEADING_PAIRS[spec.mode], ...GAP_PAIRS].map(({ name, fields, min, linkable }) => {
    const [first, second] = fields;
    // A chip, a fix or a handle may part the two, and then the link no longer holds.
    const linked = Boolean(links[name]) && Object.is(spec[first], spec[second]);
    const setBoth = (value) => onChange({ ...spec, [first]: value, [second]: value });

    function toggleLink() {
      setLinks({ ...links, [name]: !linked });
      if (!linked) setBoth(spec[first]);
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

    return (
      <StepperRow key={name} between={link}>
        {fields.map((field) => (
          <NumberStepper
            key={field}
            label={t(`fields.${field}`)}
            value={spec[field]}
            min={min}
            max={MAX_SHEET_SIDE}
            invalid={faulty === field}
            onChange={(value) => (linked ? setBoth(value) : onChange({ ...spec, [field]: value }))}
          />
        ))}
      </StepperRow>
    );
  });
}

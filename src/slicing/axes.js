// The horizontal and vertical rules are one rule. An axis names the fields that it reads.

export const X_AXIS = {
  extent: 'width',
  count: 'cols',
  size: 'frameW',
  before: 'marginL',
  after: 'marginR',
  spacing: 'spacingX',
  leftover: 'leftoverX',
  start: 'left',
  end: 'right',
};

export const Y_AXIS = {
  extent: 'height',
  count: 'rows',
  size: 'frameH',
  before: 'marginT',
  after: 'marginB',
  spacing: 'spacingY',
  leftover: 'leftoverY',
  start: 'top',
  end: 'bottom',
};

export const AXES = [X_AXIS, Y_AXIS];

export const otherAxis = (axis) => (axis === X_AXIS ? Y_AXIS : X_AXIS);

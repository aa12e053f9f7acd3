import CornerHandle from './CornerHandle.js';

export default function CornerHandles(props) {
  if (!props.bounds) return null;
  return ['start', 'end'].map((corner) => <CornerHandle key={corner} corner={corner} {...props} />);
}

import type { ReactElement } from 'react';

import type { GraphRange } from '../../../api/generated';
import { SegmentedControl } from '../../../components/SegmentedControl';

const RANGE_OPTIONS: readonly { value: GraphRange; label: string }[] = [
  { value: 'one_month', label: '1M' },
  { value: 'three_months', label: '3M' },
  { value: 'one_year', label: '1Y' },
  { value: 'all_time', label: 'All' },
];

interface GraphRangeControlProps {
  value: GraphRange;
  onChange: (range: GraphRange) => void;
}

export function GraphRangeControl(props: GraphRangeControlProps): ReactElement {
  return <SegmentedControl label="Graph range" options={RANGE_OPTIONS} {...props} />;
}

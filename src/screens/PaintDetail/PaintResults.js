import { useMemo, useState } from 'react';
import { ColorResults } from '../shared/results/ColorResults';
import { useMatchFilter } from '../shared/results/useMatchFilter';
import { NoColorState } from './NoColorState';

export function PaintResults({ paint }) {
  const matchFilter = useMatchFilter({ sourcePaint: paint });
  const [selectedTab, setSelectedTab] = useState('matches');
  const source = useMemo(() => ({ color: paint, paint }), [paint]);

  if (!paint.hex) return <NoColorState paint={paint} />;
  return (
    <ColorResults
      source={source}
      matchFilter={matchFilter}
      selectedTab={selectedTab}
      onSelectTab={setSelectedTab}
    />
  );
}

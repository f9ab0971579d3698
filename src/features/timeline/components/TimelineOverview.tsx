import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { WeightUnit } from '../../../api/generated';
import { Button } from '../../../components/Button';
import type { LabeledAction } from '../../../components/labeledAction';
import { SectionHeader } from '../../../components/SectionHeader';
import { useAppSelector } from '../../../store/hooks';
import { BodyWeightGraph } from '../../progress/components/BodyWeightGraph';
import { selectPhotoEntries, selectWeightEntries } from '../selectors';

const CHART_HEIGHT = 150;

interface TimelineOverviewProps {
  addAction: LabeledAction;
  unit: WeightUnit;
  today: Date;
}

/** The weight graph and the actions above the entries. */
export function TimelineOverview({ addAction, unit, today }: TimelineOverviewProps): ReactElement {
  const navigation = useNavigation();
  const weightEntries = useAppSelector(selectWeightEntries);
  const canCompare = useAppSelector((state) => selectPhotoEntries(state).length > 1);
  const addButton = <Button {...addAction} size="medium" />;
  const compareAction: LabeledAction = {
    label: 'Compare photos',
    icon: 'images-outline',
    onPress: () => navigation.navigate('PhotoComparison', {}),
  };

  return (
    <>
      {weightEntries.length === 0 ? (
        addButton
      ) : (
        <BodyWeightGraph
          entries={weightEntries}
          unit={unit}
          today={today}
          chartHeight={CHART_HEIGHT}
          action={addButton}
        />
      )}
      <SectionHeader title="Entries" action={canCompare ? compareAction : undefined} />
    </>
  );
}

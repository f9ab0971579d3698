import type { ReactElement } from 'react';

import { type Stat, StatRow } from '../../../components/StatRow';
import { formatCount } from '../../../domain/numbers';
import { formatWeight } from '../../../domain/weight';
import type { ImportPlan } from '../importPlan';

interface PlanStatsProps {
  plan: ImportPlan;
}

function listSessionStats({ sessions, matches }: ImportPlan): Stat[] {
  const entries = sessions.flatMap((session) => session.entries);
  const setCount = entries.reduce((total, { sets }) => total + sets.length, 0);
  return [
    { label: 'Sessions', value: formatCount(sessions.length) },
    { label: 'Sets', value: formatCount(setCount) },
    { label: 'Exercises', value: formatCount(matches.length) },
  ];
}

function listBodyWeightStats({ bodyWeights }: ImportPlan): Stat[] {
  const [first] = bodyWeights;
  const latest = bodyWeights.at(-1);
  if (first === undefined || latest === undefined) {
    return [];
  }
  const unit = first.enteredUnit;
  return [
    { label: 'Body weights', value: formatCount(bodyWeights.length) },
    { label: 'First', value: formatWeight(first.weightKg, unit, unit) },
    { label: 'Latest', value: formatWeight(latest.weightKg, unit, unit) },
  ];
}

export function PlanStats({ plan }: PlanStatsProps): ReactElement | null {
  const stats = plan.sessions.length > 0 ? listSessionStats(plan) : listBodyWeightStats(plan);
  return stats.length > 0 ? <StatRow stats={stats} /> : null;
}

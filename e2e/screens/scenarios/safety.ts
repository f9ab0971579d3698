import type { ReportSubject } from '../../../src/features/safety/reportSubject';
import { waitForText } from '../support/actions';
import type { RecordIds, Scenario } from '../support/scenario';

function getReportSubject({ otherUserId: id }: RecordIds): ReportSubject {
  return {
    target: 'user',
    targetId: id,
    user: { id, handle: 'maya_squats', displayName: 'Maya Okafor' },
  };
}

export const SAFETY_SCENARIOS: Scenario[] = [
  { route: 'BlockedUsers', states: ['long', 'empty', 'loading', 'error'] },
  {
    route: 'UserProfile',
    variant: 'block',
    states: ['long'],
    getParams: (ids) => ({ userId: ids.otherUserId }),
    actions: ['More options', /^Block/],
  },
  { route: 'Report', states: ['loaded', 'long'], getParams: getReportSubject },
  {
    route: 'Report',
    variant: 'sent',
    states: ['long'],
    getParams: getReportSubject,
    actions: [/^Spam/, 'Send report', waitForText('Report sent')],
  },
];

import { formatCount } from '../../src/domain/text/text';
import { syncLetters } from '../../src/redux/thunks/letterThunks';
import { runRollover } from '../../src/redux/thunks/rolloverThunks';
import { loadSampleData } from '../sampleData';
import type { StandIns } from '../standIns/createStandIns';
import { BILLING_MODES } from '../standIns/FakeBilling';
import { createAssignCommand } from './createAssignCommand';
import type { DevCommand, DevMenuSection } from './DevMenu';

/** The dev menu sections for both a debug build on a phone and the preview. */
export function createSharedSections({
  billing,
  clock,
}: Pick<StandIns, 'billing' | 'clock'>): DevMenuSection[] {
  return [
    {
      title: 'Data and time',
      commands: [
        {
          label: 'Load sample data',
          run: async dispatch => {
            await dispatch(loadSampleData());
            await dispatch(syncLetters());
          },
        },
        ...[1, 8].map<DevCommand>(dayCount => ({
          label: `Advance ${formatCount(dayCount, 'day')}`,
          run: dispatch => {
            clock.advanceDays(dayCount);
            return dispatch(runRollover());
          },
        })),
      ],
    },
    {
      title: 'Billing',
      commands: [
        { label: 'Grant Plus', run: () => billing.grantPlus() },
        { label: 'Lapse Plus', run: () => billing.lapsePlus() },
        ...BILLING_MODES.map(mode =>
          createAssignCommand(`Store mode: ${mode}`, billing, { mode }),
        ),
      ],
    },
  ];
}

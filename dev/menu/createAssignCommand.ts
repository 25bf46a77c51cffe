import type { DevCommand } from './DevMenu';

/** A command that sets properties of a stand-in. */
export function createAssignCommand<StandIn extends object>(
  label: string,
  standIn: StandIn,
  properties: Partial<StandIn>,
): DevCommand {
  return { label, run: () => Object.assign(standIn, properties) };
}

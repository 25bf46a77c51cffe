import { FakeApiServer } from '../standIns/FakeApiServer';
import { SwitchableApiClient } from '../standIns/SwitchableApiClient';
import type { DevCommand, DevMenuSection } from './DevMenu';
import { createAssignCommand } from './createAssignCommand';

export function createApiSection(
  apiClient: SwitchableApiClient,
): DevMenuSection {
  function createFakeServerCommand(
    label: string,
    behavior: Partial<FakeApiServer>,
  ): DevCommand {
    return {
      label: `Stand-in server: ${label}`,
      run: () => {
        apiClient.usesFakeServer = true;
        Object.assign(
          apiClient.fakeServer,
          { delayMs: 0, status: 200 },
          behavior,
        );
      },
    };
  }

  return {
    title: 'API',
    commands: [
      createAssignCommand('Real server', apiClient, { usesFakeServer: false }),
      createFakeServerCommand('200', {}),
      createFakeServerCommand('3 s delay', { delayMs: 3000 }),
      createFakeServerCommand('15 s delay', { delayMs: 15_000 }),
      createFakeServerCommand('429', { status: 429 }),
      createFakeServerCommand('500', { status: 500 }),
    ],
  };
}

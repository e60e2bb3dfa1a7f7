import { render, screen } from '@testing-library/react-native';

import { advanceTime, pressButton, pressTab } from './interactions';
import { createId, createSmallHome, findByName } from './plans';
import { createSeededDatabase } from './seededDatabase';
import { App } from '../../src/App';
import { loadAppData } from '../../src/db/repository';
import { nativeServices } from '../../src/services/nativeServices';
import { createStartupStore } from '../../src/startup/startupStore';

function createTestServices(database) {
  return {
    ...nativeServices,
    database,
    createId,
    files: {
      writeExport: jest.fn(async ({ name }) => `file:///cache/${name}`),
      deleteExports: jest.fn(async () => undefined),
      pickFile: jest.fn(async () => null),
    },
    sharing: {
      isAvailableAsync: jest.fn(async () => true),
      shareAsync: jest.fn(async () => undefined),
    },
    copyToClipboard: jest.fn(async () => undefined),
    haptics: { playTick: jest.fn(), playSuccess: jest.fn() },
    setColorScheme: jest.fn(),
  };
}

/** Mounts the whole app on `database`. */
export async function mountApp(database, serviceOverrides = {}) {
  const services = { ...createTestServices(database), ...serviceOverrides };
  async function renderApp() {
    await render(<App services={services} startupStore={createStartupStore(services)} />);
    await advanceTime();
  }
  await renderApp();

  const readPlan = async () => (await loadAppData(database.connection)).plan;
  return {
    ...services,
    readPlan,
    readItem: async (name) => findByName((await readPlan()).items, name),
    getSharedFile: () => services.files.writeExport.mock.lastCall[0],
    setPickedFile(contents) {
      const bytes = Uint8Array.from(Buffer.from(contents));
      services.files.pickFile.mockResolvedValue({
        byteCount: bytes.length,
        readBytes: async () => bytes,
      });
    },
    async restartApp() {
      await screen.unmount();
      await advanceTime();
      await database.connection.closeAsync();
      await renderApp();
    },
  };
}

export async function launchApp(plan = createSmallHome(), settings = {}) {
  return mountApp(await createSeededDatabase(plan, settings));
}

export async function launchOnTab(tabName, plan = createSmallHome(), settings = {}) {
  const app = await launchApp(plan, settings);
  await pressTab(tabName);
  return app;
}

export async function launchInKitchen(plan = createSmallHome()) {
  const app = await launchApp(plan);
  await pressButton(/^Kitchen,/);
  return app;
}

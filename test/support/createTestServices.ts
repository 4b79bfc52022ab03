import { createFakeFiles, type FakeFiles } from '../../dev/fakes/fakeFiles';
import { createFakeStorage, type FakeStorage } from '../../dev/fakes/fakeStorage';
import {
  createFakeSubscriptionService,
  type FakeSubscriptionService,
} from '../../dev/fakes/fakeSubscriptionService';
import type { Project } from '../../src/api/project/projectSchema';
import type { Services } from '../../src/api/services';
import { PROJECT_KEY_PREFIX } from '../../src/api/storage/storageKeys';
import { createPremiumItems, createStorageItems, TEST_LOCALE, type AppSeed } from './appSeed';

export const TEST_TIME = '2027-01-08T12:00:00.000Z';

export interface TestServices extends Services {
  storage: FakeStorage;
  secureStorage: FakeStorage;
  files: FakeFiles;
  filePicker: { pickFile: jest.Mock };
  share: { shareFile: jest.Mock };
  print: { printToPdf: jest.Mock };
  glSnapshot: { capturePng: jest.Mock };
  haptics: { playTick: jest.Mock };
  clock: { getDate: jest.Mock };
  subscription: FakeSubscriptionService;
}

export function createTestServices(seed: AppSeed = {}): TestServices {
  const clock = { getDate: jest.fn(() => new Date(TEST_TIME)) };
  const premiumItems = createPremiumItems(seed, new Date(TEST_TIME));
  const subscription = createFakeSubscriptionService(createFakeStorage(premiumItems), clock);
  subscription.setMode(seed.storeMode ?? 'normal');
  let idCount = 0;
  return {
    storage: createFakeStorage(createStorageItems(seed)),
    secureStorage: createFakeStorage(premiumItems),
    files: createFakeFiles(),
    filePicker: { pickFile: jest.fn(async () => null) },
    share: { shareFile: jest.fn(async () => undefined) },
    print: { printToPdf: jest.fn(async () => Uint8Array.of(37, 80, 68, 70)) },
    glSnapshot: { capturePng: jest.fn(async () => Uint8Array.of(137, 80, 78, 71)) },
    haptics: { playTick: jest.fn() },
    clock,
    ids: { createId: () => `id-${++idCount}` },
    locale: TEST_LOCALE,
    legalUrls: {},
    subscription,
  };
}

/** What storage holds, in the order in which it was first written. */
export function getStoredProjects({ storage }: Pick<TestServices, 'storage'>): Project[] {
  return [...storage.items]
    .filter(([key]) => key.startsWith(PROJECT_KEY_PREFIX))
    .map(([, text]) => JSON.parse(text));
}

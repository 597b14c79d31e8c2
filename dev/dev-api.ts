import { saveState } from "@/services/persistence";
import type { PersistentState } from "@/store/state";
import type { RowByTable, TableName } from "@/utils/records/tables";
import type { WidgetPayload } from "@/utils/widgets/payload";

import type { LibraryOptions } from "./sample-data/generate-records";
import type { BrowserRuntime } from "./services";
import type { RecordedReminder } from "./stand-ins/reminders";
import { migrateToIndexedDb } from "./stand-ins/storage";
import type { Switches } from "./switches";

const MAX_ASYNC_STORAGE_FULFILLMENT_COUNT = 3000;

/** `window.moonpress`. Arguments and results are serializable, so they cross Playwright's `page.evaluate`. */
interface DevApi {
  readonly runtime: BrowserRuntime;
  /** Resolves once the stored state has been read. */
  waitUntilLoaded(): Promise<void>;
  /** `time` is epoch ms or an ISO string with an offset. The clock keeps running from there. */
  setClock(time: string | number): void;
  setSwitches(switches: Partial<Switches>): void;
  /** Sets both the store account and the cached entitlement. */
  setPremium(isPremium: boolean): Promise<void>;
  /** Grants Premium and adds the showcase sample. Its notebook ids are sample-grid, sample-kraft and sample-plain. */
  loadSample(): Promise<void>;
  /** Grants Premium and adds a generated library. One that outgrows AsyncStorage moves the records to IndexedDB. */
  loadLibrary(options?: LibraryOptions): Promise<void>;
  getRecords(): { [Table in TableName]: RowByTable[Table][] };
  getSettings(): PersistentState["settings"];
  getScheduledReminders(): readonly RecordedReminder[];
  getWidgetPayload(): WidgetPayload | null;
  listPhotoFiles(): Promise<readonly string[]>;
  readPhotoFile(fileName: string): Promise<Uint8Array | null>;
}

declare global {
  interface Window {
    moonpress: DevApi;
  }
}

function waitUntilLoaded({ store }: BrowserRuntime): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(resolveIfLoaded);
    function resolveIfLoaded(): void {
      if (store.getState().loadStatus === "loading") return;
      unsubscribe();
      resolve();
    }
    resolveIfLoaded();
  });
}

export function createDevApi(runtime: BrowserRuntime): DevApi {
  const { services, store } = runtime;

  async function setPremium(isPremium: boolean): Promise<void> {
    await waitUntilLoaded(runtime);
    store.setState({ entitlement: services.billing.setPremium(isPremium) });
  }

  return {
    runtime,
    waitUntilLoaded: () => waitUntilLoaded(runtime),
    setClock: (time) => services.switches.setState({ clockOffsetMs: new Date(time).getTime() - Date.now() }),
    setSwitches: (switches) => services.switches.setState(switches),
    setPremium,
    async loadSample() {
      const { loadSampleLibrary } = await import("./sample-data/load-library");
      await setPremium(true);
      await loadSampleLibrary(runtime);
    },
    async loadLibrary(options = {}) {
      const { loadGeneratedLibrary } = await import("./sample-data/load-library");
      await setPremium(true);
      if ((options.fulfillmentCount ?? 0) > MAX_ASYNC_STORAGE_FULFILLMENT_COUNT) {
        await saveState(runtime);
        await migrateToIndexedDb(services.switches);
      }
      await loadGeneratedLibrary(runtime, options);
    },
    getRecords() {
      const { notebooks, items, affirmations, fulfillments } = store.getState().records;
      return {
        notebooks: [...notebooks.values()],
        items: [...items.values()],
        affirmations: [...affirmations.values()],
        fulfillments: [...fulfillments.values()],
      };
    },
    getSettings: () => store.getState().settings,
    getScheduledReminders: () => services.reminders.log.getState().scheduled,
    getWidgetPayload: () => services.widgets.log.getState().payload,
    listPhotoFiles: () => services.photoStore.listFiles(),
    readPhotoFile: (fileName) => services.photoStore.readFile(fileName),
  };
}

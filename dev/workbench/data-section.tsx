import { type ReactNode, useActionState, startTransition } from "react";

import type { BrowserRuntime } from "../services";
import { Action, Section } from "./controls";

const LARGE_ALBUM_SIZE = 10_000;

/** Returns the simulated phone to a fresh install, with the default switches. */
async function eraseAllData({ services: { photoStore, storage, switches } }: BrowserRuntime): Promise<void> {
  switches.setState({ arePhotoFilesMissing: false });
  await Promise.all((await photoStore.listFiles()).map((fileName) => photoStore.deleteFile(fileName)));
  await Promise.all((await storage.getAllKeys()).map((key) => storage.removeItem(key)));
  localStorage.clear();
  location.assign("/");
}

/** Resolves with the error message, or null on success. */
async function runTask(_previousError: string | null, task: () => Promise<void>): Promise<string | null> {
  try {
    await task();
    return null;
  } catch (error) {
    return String(error);
  }
}

export function DataSection({ runtime }: { readonly runtime: BrowserRuntime }): ReactNode {
  const [errorMessage, dispatchTask, isPending] = useActionState(runTask, null);
  const { loadSample, loadLibrary } = window.moonpress;

  function startTask(task: () => Promise<void>): void {
    startTransition(() => dispatchTask(task));
  }

  function confirmErase(): void {
    if (confirm("Erase every notebook, photo and line in this browser?")) startTask(() => eraseAllData(runtime));
  }

  return (
    <Section title="Sample data">
      <div className="dev-actions">
        <Action label="Load the sample" isPrimary isDisabled={isPending} onClick={() => startTask(loadSample)} />
        <Action label="Erase all" isDisabled={isPending} onClick={confirmErase} />
      </div>
      <div className="dev-actions">
        <Action label="Fill every limit" isDisabled={isPending} onClick={() => startTask(loadLibrary)} />
        <Action
          label="10,000 entries"
          isDisabled={isPending}
          onClick={() => startTask(() => loadLibrary({ fulfillmentCount: LARGE_ALBUM_SIZE }))}
        />
      </div>
      <p className="dev-note" aria-live="polite">
        {isPending ? "Working…" : (errorMessage ?? "A sample adds to your data and grants the paid tier.")}
      </p>
    </Section>
  );
}

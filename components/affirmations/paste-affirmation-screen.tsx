import type { ReactNode } from "react";

import { goBack } from "@/components/navigation/go-back";
import { RouteRecord } from "@/components/navigation/route-record";
import { checkCommit } from "@/components/premium/limit-guard";
import { PressTarget, Screen, StackHeader } from "@/components/ui";
import { useRuntime } from "@/hooks/use-runtime";
import { addCard } from "@/services/affirmations";
import type { Affirmation } from "@/utils/records/schema";

import { AffirmationList } from "./affirmation-list";
import { AffirmationSummary } from "./affirmation-row";

export function PasteAffirmationScreen(): ReactNode {
  const runtime = useRuntime();
  const pasteCard = (notebookId: string, affirmation: Affirmation): void => {
    if (checkCommit(runtime, addCard(runtime, notebookId, affirmation))) goBack();
  };

  return (
    <RouteRecord table="notebooks" param="notebookId">
      {(notebook) => (
        <Screen hasBottomBar={false}>
          <StackHeader title="Choose a line to paste" />
          <AffirmationList
            renderRow={(affirmation) => (
              <PressTarget className="rounded-2xl bg-card p-4" onPress={() => pasteCard(notebook.id, affirmation)}>
                <AffirmationSummary affirmation={affirmation} />
              </PressTarget>
            )}
          />
        </Screen>
      )}
    </RouteRecord>
  );
}

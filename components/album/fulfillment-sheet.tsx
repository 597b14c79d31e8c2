import { type ReactNode, useState } from "react";

import { goBack } from "@/components/navigation/go-back";
import { RouteRecord } from "@/components/navigation/route-record";
import { reportLimit } from "@/components/premium/limit-guard";
import { describeLimit } from "@/components/premium/limit-messages";
import { AppText, Button, Notice, Row, RowGroup, Sheet } from "@/components/ui";
import { useAppStore, useRuntime } from "@/hooks/use-runtime";
import { commitEdit } from "@/services/commit";
import { createEditContext } from "@/services/edit-context";
import { selectTier } from "@/store/selectors";
import { buildUnfulfillEdit } from "@/utils/edits/fulfillments";
import type { LimitName } from "@/utils/plan/limits";
import { getSortedNotebooks } from "@/utils/records/queries";
import type { Fulfillment } from "@/utils/records/schema";

import { FulfillmentDetails } from "./fulfillment-details";

function NotebookChoices({ onSelect }: { readonly onSelect: (notebookId: string) => void }): ReactNode {
  const notebooks = useAppStore((state) => state.records.notebooks);
  const nextStep = notebooks.size === 0 ? "Make a new one on your shelf, then come back." : "Choose another for it.";
  return (
    <>
      <AppText variant="note" tone="muted" className="px-1">
        {`This wish's notebook was deleted. ${nextStep}`}
      </AppText>
      <RowGroup>
        {getSortedNotebooks(notebooks).map(({ id, title }) => (
          <Row key={id} icon="shelf" label={title} onPress={() => onSelect(id)} />
        ))}
      </RowGroup>
    </>
  );
}

function AlbumEntry({ fulfillment }: { readonly fulfillment: Fulfillment }): ReactNode {
  const runtime = useRuntime();
  const tier = useAppStore(selectTier);
  const [isChoosingNotebook, setIsChoosingNotebook] = useState(false);
  const [blockingLimit, setBlockingLimit] = useState<LimitName | null>(null);

  const restoreToNotebook = (notebookId: string): void => {
    const result = commitEdit(runtime, buildUnfulfillEdit(createEditContext(runtime), fulfillment, notebookId));
    if (result.status === "limited") return setBlockingLimit(result.limit);
    runtime.services.feedback.showToast("Back on the board");
    return goBack();
  };

  const handleUnmark = (): void => {
    if (fulfillment.item.notebookId === null) setIsChoosingNotebook(true);
    else restoreToNotebook(fulfillment.item.notebookId);
  };

  const limitNotice = blockingLimit && (
    <Notice message={`There is no room, so the wish stays in your album. ${describeLimit(blockingLimit, tier)}`}>
      {tier === "free" && (
        <Button
          variant="secondary"
          label="See Premium"
          onPress={() => {
            setBlockingLimit(null);
            reportLimit(runtime, blockingLimit);
          }}
        />
      )}
    </Notice>
  );

  if (isChoosingNotebook) {
    return (
      <Sheet title="Choose a notebook" footer={limitNotice}>
        <NotebookChoices onSelect={restoreToNotebook} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title="A wish come true"
      footer={
        <>
          {limitNotice}
          <Button variant="secondary" label="Unmark and restore" onPress={handleUnmark} />
        </>
      }
    >
      <FulfillmentDetails fulfillment={fulfillment} />
    </Sheet>
  );
}

export function FulfillmentSheet(): ReactNode {
  return <RouteRecord table="fulfillments">{(fulfillment) => <AlbumEntry fulfillment={fulfillment} />}</RouteRecord>;
}

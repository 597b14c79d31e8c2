import type { ReactNode } from "react";

import { Notice } from "@/components/ui";
import type { BillingOutcome } from "@/services/billing";

/** Says how a purchase or restore ended. Dismissing the store's own sheet is not an error, and shows nothing. */
export function BillingNotice({ outcome }: { readonly outcome: BillingOutcome | null }): ReactNode {
  switch (outcome?.status) {
    case "unreachable":
      return <Notice isError message="Can't reach the store" />;
    case "declined":
      return <Notice isError message={outcome.message} />;
    case "pending":
      return <Notice message="Waiting for approval. Premium starts as soon as the store confirms it." />;
    case "nothingToRestore":
      return <Notice message="Nothing to restore: this store account has no active purchase." />;
    case "restored":
      return <Notice message="Your purchase is restored." />;
    default:
      return null;
  }
}

import type { ReactNode } from "react";

import { AppText } from "@/components/ui";
import { SOLAR_TERMS } from "@/data/solar-terms";
import { getElement } from "@/utils/array";

interface BilingualNameProps {
  readonly kanji: string;
  readonly name: string;
  readonly testID?: string;
}

export function BilingualName({ kanji, name, testID }: BilingualNameProps): ReactNode {
  return (
    <AppText testID={testID} variant="note" tone="muted">
      <AppText accessibilityLanguage="ja" variant="note" tone="muted" className="font-serif">
        {kanji}
      </AppText>
      {` ${name}`}
    </AppText>
  );
}

export function SolarTermName({ index, testID }: { readonly index: number; readonly testID?: string }): ReactNode {
  const { kanji, name } = getElement(SOLAR_TERMS, index);
  return <BilingualName testID={testID} kanji={kanji} name={name} />;
}
